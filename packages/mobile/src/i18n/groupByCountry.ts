import { foldText, type League } from '@football-filter/shared';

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
}

/** In football's own order, which no language's alphabet changes. */
const HOME_NATIONS = ['GB-ENG', 'GB-SCT', 'GB-WLS', 'GB-NIR'];

/** The region GB owns the home nations: `GB-ENG` and the rest. */
export function isOwnCountry(countryCode: string, region: string | null): boolean {
    return countryCode.split('-')[0] === region;
}

/** Each country stands where its first league did, and its leagues keep their order. */
export function groupInOrder<Entry extends League>(
    leagues: readonly Entry[],
    { region, countryName }: Grouping
): CountryGroup<Entry>[] {
    const groups = new Map<string, CountryGroup<Entry>>();
    for (const league of leagues) {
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
    return [...groups.values()];
}

/** Own country first, then by name. A country's leagues keep their order, which the backend gives by rank. */
export function groupByCountry<Entry extends League>(leagues: readonly Entry[], grouping: Grouping): CountryGroup<Entry>[] {
    // Sorting folded names spares a phone its slow collator.
    return groupInOrder(leagues, grouping)
        .map((group) => ({ group, key: group.own ? String(HOME_NATIONS.indexOf(group.countryCode)) : foldText(group.name) }))
        .sort((a, b) => Number(b.group.own) - Number(a.group.own) || (a.key < b.key ? -1 : 1))
        .map(({ group }) => group);
}
