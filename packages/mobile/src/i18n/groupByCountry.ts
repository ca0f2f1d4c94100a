import { foldText, searchAmong, type League } from '@football-filter/shared';

export interface CountryGroup<Entry extends League> {
    countryCode: string;
    /** In the interface's language. */
    name: string;
    own: boolean;
    leagues: Entry[];
}

interface Grouping {
    /** The device's region: `selectRegion`. */
    region: string | null;
    /** `formats.country`. */
    countryName(countryCode: string): string;
    query?: string;
}

/** In football's own order, which no language's alphabet changes. */
const HOME_NATIONS = ['GB-ENG', 'GB-SCT', 'GB-WLS', 'GB-NIR'];

/** The region GB owns the home nations: `GB-ENG` and the rest. */
export function isOwnCountry(countryCode: string, region: string | null): boolean {
    return countryCode.split('-')[0] === region;
}

/** Own country first, then by name. A country's leagues keep their order, and a search looks at both names. */
export function groupByCountry<Entry extends League>(
    leagues: readonly Entry[],
    { region, countryName, query = '' }: Grouping
): CountryGroup<Entry>[] {
    const find = searchAmong(leagues, ({ name, countryCode }) => `${name} ${countryName(countryCode)}`);
    const groups = new Map<string, CountryGroup<Entry>>();
    for (const league of find(query)) {
        const { countryCode } = league;
        const group = groups.get(countryCode) ?? {
            countryCode,
            name: countryName(countryCode),
            own: isOwnCountry(countryCode, region),
            leagues: [],
        };
        groups.set(countryCode, group);
        group.leagues.push(league);
    }
    // Sorting folded names spares a phone its slow collator.
    return [...groups.values()]
        .map((group) => ({ group, key: group.own ? String(HOME_NATIONS.indexOf(group.countryCode)) : foldText(group.name) }))
        .sort((a, b) => Number(b.group.own) - Number(a.group.own) || (a.key < b.key ? -1 : 1))
        .map(({ group }) => group);
}
