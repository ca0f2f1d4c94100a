import { foldText } from '@football-filter/shared';
import { countryNamed } from '../../catalogue';
import { distinct, groupBy } from '../../utils/collections';

interface RefereeName {
    written: string;
    /** Without the country that providers add after a comma. */
    name: string;
    /** Without case, accents or punctuation. */
    words: string[];
}

/**
 * Gives each spelling of a region's referees the one name to show: `M Oliver`, `M. Oliver` and `Michael Oliver, England` all give
 * `Michael Oliver`. A short form that fits two fuller names stays by itself.
 */
export function resolveReferees(spellings: Iterable<string>): Map<string, string> {
    const names = distinct(spellings).sort().map(readRefereeName);
    const byKey = groupBy(names, ({ words }) => words.join(' '));
    const shown = [...byKey.values()].map(bestWritten);
    const bySurname = groupBy(
        shown.flatMap((name) => distinct(name.words.slice(1)).map((word) => ({ name, key: name.words[0][0] + word }))),
        ({ key }) => key
    );

    function fullestOf(short: RefereeName): RefereeName {
        const namesakes = bySurname.get(short.words[0][0] + short.words.at(-1)) ?? [];
        const fuller = namesakes.map(({ name }) => name).filter((name) => name !== short && isShortFor(short, name));
        return fuller.find((fullest) => fuller.every((name) => isShortFor(name, fullest))) ?? short;
    }

    return new Map(
        shown.flatMap((short) => {
            const { name } = fullestOf(short);
            return byKey.get(short.words.join(' '))!.map(({ written }) => [written, name] as const);
        })
    );
}

function readRefereeName(written: string): RefereeName {
    const parts = written.split(',').map((part) => part.trim());
    const own = parts.length > 1 && countryNamed(parts.at(-1)!) ? parts.slice(0, -1) : parts;
    // `Oliver, Michael` and `Oliver M.` put the surname first.
    const name = own
        .toReversed()
        .join(' ')
        .replace(/^(\p{L}{2}.*?) ((?:\p{Lu}\.? ?)+)$/u, (whole, surname: string, initials: string) =>
            /\p{Ll}/u.test(surname) && !/\p{Lu}{2}/u.test(initials) ? `${initials.trim()} ${surname}` : whole
        );
    return {
        written,
        name,
        words: foldText(name)
            .replaceAll("'", '')
            .match(/[\p{L}\p{N}]+/gu) ?? [written],
    };
}

/** Mixed case before capitals, and then the one that has kept its accents and points. */
function bestWritten(names: RefereeName[]): RefereeName {
    const merit = ({ name }: RefereeName): number => (/\p{Lu}.*\p{Ll}/u.test(name) ? name.normalize('NFD').length : 0);
    return names.reduce((best, name) => (merit(name) > merit(best) ? name : best));
}

/** Whether the fuller name has the same first name or its initial, and then all the other words in order. */
function isShortFor(short: RefereeName, full: RefereeName): boolean {
    const fits = (word: string, fullWord: string): boolean => word === fullWord || word === fullWord[0];
    let found = 1;
    for (const fullWord of full.words.slice(1)) if (found < short.words.length && fits(short.words[found], fullWord)) found++;
    return found === short.words.length && fits(short.words[0], full.words[0]);
}
