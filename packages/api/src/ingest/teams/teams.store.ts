import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import type { AliasRecord } from '../records';
import { bulkTable } from '../table';
import type { ClubAlias } from './club';
import { spellingKey } from './names';
import { hostCountry, type Spelling } from './spelling';

const spellingTable = bulkTable<Spelling>(
    'spellings',
    {
        id: 'text',
        countryCode: 'text',
        position: 'integer',
        name: 'text',
        identSource: 'text',
        teamId: 'text',
        appearances: 'jsonb',
        apartFrom: 'jsonb',
        sameAs: 'jsonb',
    },
    ['id']
);
const teamTable = bulkTable<Pick<Spelling, 'id' | 'name' | 'countryCode'>>(
    'teams',
    { id: 'text', name: 'text', countryCode: 'text' },
    ['id']
);
const aliasTable = bulkTable<ClubAlias>('club_aliases', { countryCode: 'text', alias: 'text', list: 'text', club: 'text' }, [
    'countryCode',
    'alias',
    'list',
    'club',
]);

export function loadSpellings(database: Queryable, ids: string[]): Promise<Spelling[]> {
    return spellingTable.select(database, 'id = ANY($1)', [ids]);
}

export function loadSpellingsOfCountries(database: Queryable, countryCodes: string[]): Promise<Spelling[]> {
    return spellingTable.select(database, 'country_code = ANY($1)', [countryCodes]);
}

/** Saves the spellings, and keeps a row in `teams` for exactly those that give a team its id. */
export async function saveSpellings(database: Queryable, spellings: Spelling[]): Promise<void> {
    if (spellings.length === 0) return;
    await spellingTable.upsert(database, spellings);
    await teamTable.upsert(
        database,
        spellings.filter(({ id, teamId }) => id === teamId)
    );
    const absorbedIds = spellings.filter(({ id, teamId }) => id !== teamId).map(({ id }) => id);
    if (absorbedIds.length > 0) await database.query('DELETE FROM teams WHERE id = ANY($1)', [absorbedIds]);
}

export function loadAliases(database: Queryable, spellings: Spelling[]): Promise<ClubAlias[]> {
    return aliasTable.select(database, 'country_code = ANY($1) AND alias = ANY($2)', [
        distinct(spellings.map(({ countryCode }) => countryCode)),
        distinct(spellings.map(({ name }) => spellingKey(name))),
    ]);
}

/** Returns the countries that gained an alias. */
export async function saveAliases(database: Queryable, list: string, records: AliasRecord[]): Promise<string[]> {
    const rows = records.flatMap(({ countryCode, name, aliases }) =>
        [name, ...aliases].map((alias) => ({
            countryCode: hostCountry(countryCode),
            list,
            club: spellingKey(name),
            alias: spellingKey(alias),
        }))
    );
    const unique = new Map(rows.map((row) => [Object.values(row).join('\n'), row]));
    return distinct((await aliasTable.upsert(database, [...unique.values()])).map(({ countryCode }) => countryCode));
}
