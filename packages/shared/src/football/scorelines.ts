/** Stands for a score that is missing, or too high for four bits a team. */
export const ODD_SCORELINE = 0xff;

/**
 * For each side in `histories`, its goals for and against in one byte. Most measures read nothing else, and on an
 * interpreter one read a match is twice as quick as finding the match and then its score.
 */
export function scorelinesOf(histories: Uint16Array, goals: Int8Array | Int16Array): Uint8Array {
    const scorelines = new Uint8Array(histories.length);
    for (let at = 0, { length } = histories; at < length; at++) {
        const scored = goals[histories[at]];
        const conceded = goals[histories[at] ^ 1];
        scorelines[at] = (scored | conceded) >> 4 === 0 ? (scored << 4) | conceded : ODD_SCORELINE;
    }
    return scorelines;
}
