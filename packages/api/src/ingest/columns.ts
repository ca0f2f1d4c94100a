import { NO_FIGURES } from '@football-filter/shared';

type Columns = Record<string, unknown[]>;

/**
 * Matches as one list for each field, which is a quarter of the text and quicker to write and read.
 * A field that no match has is left out, so a new figure needs no migration.
 */
export function toColumns<Match extends object>(matches: Match[]): Columns {
    const columns: Columns = {};
    matches.forEach((match, row) => {
        for (const field in match) {
            if (match[field] === null || match[field] === undefined) continue;
            (columns[field] ??= new Array(matches.length).fill(null))[row] = match[field];
        }
    });
    return columns;
}

/** `blank` has the fields that are `null` where they are missing. The others are then `undefined`. */
export function fromColumns<Match>(columns: Columns, blank: Partial<Match>): Match[] {
    const fields = Object.keys(columns);
    // Copies of one object share its shape, which keeps hundreds of thousands of them small and quick.
    const template = JSON.parse(
        JSON.stringify({ ...Object.fromEntries(fields.map((field) => [field, null])), ...NO_FIGURES, ...blank })
    );
    const matches = (columns[fields[0]] ?? []).map((): Record<string, unknown> => ({ ...template }));
    for (const field of fields) {
        const missing = field in blank || field in NO_FIGURES ? null : undefined;
        columns[field].forEach((cell, row) => (matches[row][field] = cell ?? missing));
    }
    return matches as Match[];
}
