import { favouriteChoiceSchema } from '@football-filter/shared';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { readStored, writeStored } from '../storage';
import { hasErrorCode, type AccountClient } from './accountClient';

const STORAGE_KEY = 'outbox';

/** A `choice` of `null` unstars the match. */
const changeSchema = z.object({ matchId: z.string(), choice: favouriteChoiceSchema.nullable() });
type FavouriteChange = z.infer<typeof changeSchema>;

/** The changes to favourites that the backend has yet to hear of: the last one for each match, oldest first. */
export class Outbox {
    private changes: FavouriteChange[] = [];
    private readonly turns = new Mutex();

    constructor(private readonly client: AccountClient) {}

    get matchIds(): string[] {
        return this.changes.map(({ matchId }) => matchId);
    }

    async restore(): Promise<void> {
        this.changes = (await readStored(STORAGE_KEY, z.array(changeSchema))) ?? [];
    }

    add(changes: FavouriteChange[]): Promise<void> {
        const changed = new Set(changes.map(({ matchId }) => matchId));
        return this.keep([...this.changes.filter(({ matchId }) => !changed.has(matchId)), ...changes]);
    }

    clear(): Promise<void> {
        return this.keep([]);
    }

    /** Rejects at the first change that does not get through, which stays first in line. */
    flush(): Promise<void> {
        return this.turns.runExclusive(async () => {
            while (this.changes.length > 0) {
                const [change] = this.changes;
                await this.send(change);
                await this.keep(this.changes.filter((other) => other !== change));
            }
        });
    }

    private async send({ matchId, choice }: FavouriteChange): Promise<void> {
        try {
            await (choice ? this.client.putFavourite(matchId, choice) : this.client.removeFavourite(matchId));
        } catch (error) {
            // What the backend will never take must not hold up the rest.
            if (!hasErrorCode(error, 'invalidRequest', 'tooLarge')) throw error;
        }
    }

    private keep(changes: FavouriteChange[]): Promise<void> {
        this.changes = changes;
        return writeStored(STORAGE_KEY, changes);
    }
}
