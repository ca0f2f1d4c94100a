/** Orders texts by their code units, which no locale or database setting changes, so that every instance builds the same version. */
export const ascending = (one: string, other: string): number => (one < other ? -1 : Number(one > other));
