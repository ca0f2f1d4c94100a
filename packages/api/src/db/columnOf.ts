/** `homeGoalsHT` is stored as `home_goals_ht`. */
export function columnOf(field: string): string {
    return field.replace(/[A-Z]+/g, (capitals) => `_${capitals.toLowerCase()}`);
}
