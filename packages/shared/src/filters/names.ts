import { foldCase } from '../text';
import { MAX_NAME_LENGTH } from './limits';

export type NameProblem = 'nameEmpty' | 'nameTooLong' | 'nameTaken';

/** Spaces, controls, joiners, fillers and variation marks: a name of only these shows as nothing. */
const INVISIBLE = /[\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/gu;

/** The name as it is saved. */
export function tidyName(name: string): string {
    return name.replace(INVISIBLE, '') === '' ? '' : name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** `taken` holds the names of the other saved filters. */
export function validateName(name: string, taken: readonly string[]): NameProblem | null {
    const { length } = Array.from(tidyName(name));
    if (length === 0) return 'nameEmpty';
    if (length > MAX_NAME_LENGTH) return 'nameTooLong';
    return taken.map(foldCase).includes(foldCase(name)) ? 'nameTaken' : null;
}

function shorten(name: string, length: number): string {
    return Array.from(name).slice(0, length).join('').trimEnd();
}

/** The first free one of "Name (2)", "Name (3)"…, shortened to fit. A copy of "Name (2)" is "Name (3)". */
export function nameForCopy(name: string, taken: readonly string[]): string {
    const used = new Set([name, ...taken].map(foldCase));
    const stem = tidyName(name).replace(/ \(\d{1,3}\)$/, '');
    for (let number = 2; ; number++) {
        const suffix = ` (${number})`;
        const candidate = shorten(stem, MAX_NAME_LENGTH - suffix.length) + suffix;
        if (!used.has(foldCase(candidate))) return candidate;
    }
}

/** The name itself where it is free, else that of a copy. */
export function freeName(name: string, taken: readonly string[]): string {
    const fitted = shorten(tidyName(name), MAX_NAME_LENGTH);
    return validateName(fitted, taken) === 'nameTaken' ? nameForCopy(fitted, taken) : fitted;
}
