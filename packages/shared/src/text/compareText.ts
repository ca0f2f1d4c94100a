/** Orders texts by their code units. Unlike `localeCompare`, that is the same on every machine. */
export const compareText = (one: string, other: string): number => (one < other ? -1 : Number(one > other));
