import { FootballIndex, packLeague, SECOND, unpackLeague, type Snapshot, type StoredLeague } from '@football-filter/shared';
import { LeagueTable, type LeagueRow } from '@/db/leagueTable';
import type { SqlFile, StorageProblem } from '@/db/sqlFile';

/** While leagues pour in, screens work their figures out again no more often than this. */
const ANNOUNCE_EVERY = SECOND;

export interface HeldLeague extends LeagueRow {
    data: StoredLeague;
}

/** Stands for the version of an upgraded league. No list names it, so the league is downloaded again, and used until then. */
const OUTDATED = 'outdated';

/** The downloaded leagues: stored in SQLite, and read from memory. */
export class FootballLibrary {
    private readonly table: LeagueTable;
    private readonly listeners = new Set<() => void>();
    private held = new Map<string, HeldLeague>();
    private current: FootballIndex | null = null;
    private lastAnnounced = new FootballIndex([]);
    private announcement?: ReturnType<typeof setTimeout>;

    constructor(file: SqlFile) {
        this.table = new LeagueTable(file);
    }

    /** Every league that is held at this moment. */
    index(): FootballIndex {
        return (this.current ??= new FootballIndex([...this.held.values()].map(({ data }) => data)));
    }

    /** The index as listeners last heard of it. */
    readonly announced = (): FootballIndex => this.lastAnnounced;

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    /** Reads what is stored. A damaged row is left out, so its league is downloaded again. */
    async open(): Promise<{ held: HeldLeague[]; problem: StorageProblem | null }> {
        const rows = await this.table.load();
        const held = rows.map((row) => (row.upgraded ? { ...row, version: OUTDATED } : row));
        // So that the next start need not upgrade them again. Where there is no room, it will.
        for (const row of held) if (row.upgraded) this.table.save(row, () => held).catch(() => undefined);
        this.held = new Map(held.map((league) => [league.id, league]));
        this.current = null;
        this.announce();
        return { held, problem: this.table.problem };
    }

    find(leagueId: string): HeldLeague | undefined {
        return this.held.get(leagueId);
    }

    /** Replaces a league in one write. If that rejects, the league stays as it was. */
    async keep(snapshot: Snapshot, version: string, syncedAt: number): Promise<void> {
        const row = { id: snapshot.league.id, version, syncedAt, packed: packLeague(snapshot) };
        await this.table.save(row, () => [...this.held.values()]);
        this.held.set(row.id, { ...row, data: unpackLeague(row.packed) });
        this.current = null;
        this.announcement ??= setTimeout(() => this.announce(), ANNOUNCE_EVERY);
    }

    /** They leave the screens at once. A row that could not be deleted is found, and dropped, again after the next start. */
    async drop(unwanted: (league: HeldLeague) => boolean): Promise<void> {
        const ids = [...this.held.values()].filter(unwanted).map(({ id }) => id);
        if (ids.length === 0) return;
        ids.forEach((id) => this.held.delete(id));
        this.current = null;
        this.announce();
        await this.table.remove(ids).catch(() => undefined);
    }

    /** Tells listeners now of whatever has changed. */
    announce(): void {
        clearTimeout(this.announcement);
        this.announcement = undefined;
        if (this.lastAnnounced === this.index()) return;
        this.lastAnnounced = this.index();
        this.listeners.forEach((listener) => listener());
    }

    /** In bytes. */
    storageUsed(): Promise<number> {
        return this.table.bytes();
    }
}
