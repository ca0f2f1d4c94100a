import { regionOf } from '../../catalogue';
import { addTo, distinct, groupBy } from '../../utils/collections';
import type { SourceRecords } from '../competitions';
import { spellingKey } from './names';
import type { Spelling } from './types';

/** A club in an alias list. */
export interface Listing {
    /** The list's path. */
    list: string;
    isOperators: boolean;
    region: string;
    name: string;
}

/** Gives the clubs that alias lists take a spelling for, at most one to a list. */
export function indexAliases(sources: SourceRecords[]): (spelling: Spelling) => Listing[] {
    const byAlias = new Map<string, Listing[]>();
    for (const { path, kind, aliases } of sources) {
        // A list may give a club a line for each alias.
        for (const lines of groupBy(aliases, ({ countryCode, name }) => `${regionOf(countryCode)} ${spellingKey(name)}`).values()) {
            const [{ countryCode, name }] = lines;
            const listing = { list: path, isOperators: kind !== 'openfootball', region: regionOf(countryCode), name };
            const keys = distinct([name, ...lines.flatMap((line) => line.aliases)].map(spellingKey));
            keys.forEach((key) => addTo(byAlias, key, listing));
        }
    }

    return ({ names, region }) => {
        const keys = byAlias.size > 0 ? names.map(spellingKey) : [];
        const listings = distinct(keys.flatMap((key) => byAlias.get(key) ?? [])).filter((listing) => listing.region === region);
        // A name that one list gives to several clubs means the club that bears it, or else none.
        return [...groupBy(listings, ({ list }) => list).values()].flatMap((entries) =>
            entries.length === 1 ? entries : entries.filter(({ name }) => keys.includes(spellingKey(name))).slice(0, 1)
        );
    };
}
