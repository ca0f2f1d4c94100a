import type { Queryable } from '../../db/database';
import { distinct } from '../../utils/collections';
import type { Spelling } from './spelling';
import { loadSpellings, loadSpellingsOfCountries, saveSpellings } from './teams.store';

/** The spellings that one transaction works on. Each is read once, may be changed in place, and is saved only if it was. */
export class SpellingBook {
    readonly spellings = new Map<string, Spelling>();
    private readonly asStored = new Map<string, { teamId: string; text: string }>();

    constructor(private readonly database: Queryable) {}

    /** Opens the stored spellings among these, adds the others, and returns those others. */
    async enter(named: Spelling[]): Promise<Spelling[]> {
        await this.open(named.map(({ id }) => id));
        const unknown = named.filter(({ id }) => !this.spellings.has(id));
        unknown.forEach((spelling) => this.spellings.set(spelling.id, spelling));
        return unknown;
    }

    async open(ids: string[]): Promise<void> {
        const missing = distinct(ids).filter((id) => !this.spellings.has(id));
        if (missing.length > 0) this.keep(await loadSpellings(this.database, missing));
    }

    /** Returns all the spellings of these countries, with the new ones placed after those that were stored. */
    async openCountries(countryCodes: string[]): Promise<Spelling[]> {
        if (countryCodes.length > 0) this.keep(await loadSpellingsOfCountries(this.database, countryCodes));
        const spellings = [...this.spellings.values()].filter(({ countryCode }) => countryCodes.includes(countryCode));
        let last = spellings.reduce((highest, { position }) => Math.max(highest, position), 0);
        for (const spelling of spellings) if (!this.asStored.has(spelling.id)) spelling.position = ++last;
        return spellings;
    }

    /** Returns the stored spellings that have changed team. */
    async save(): Promise<Spelling[]> {
        const changed = [...this.spellings.values()].filter(
            (spelling) => JSON.stringify(spelling) !== this.asStored.get(spelling.id)?.text
        );
        await saveSpellings(this.database, changed);
        return changed.filter(({ id, teamId }) => this.asStored.has(id) && this.asStored.get(id)!.teamId !== teamId);
    }

    private keep(stored: Spelling[]): void {
        for (const spelling of stored.filter(({ id }) => !this.spellings.has(id))) {
            this.spellings.set(spelling.id, spelling);
            this.asStored.set(spelling.id, { teamId: spelling.teamId, text: JSON.stringify(spelling) });
        }
    }
}
