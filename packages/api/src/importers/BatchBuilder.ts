import { FIGURES, type MatchFigures } from '@football-filter/shared';
import { type CatalogueLeague, findLeague, leagueFor } from '../catalogue';
import { type Batch, type CompetitionName, newBatch, type SourceKind } from '../ingest/records';
import { UnreadableFile, UnreadableLine } from './errors';

export interface ReadOptions {
    /** For a file that does not name its league: an id, or a country and a name. */
    league?: string;
    /** The zone of a CSV file's times, where it does not write one. */
    timezone?: string;
    encoding?: string;
}

export interface ReadContext {
    path: string;
    options: ReadOptions;
    now: number;
    storedLeagues: readonly CatalogueLeague[];
}

/** Reports a part of the current line that is left out. */
export type Note = (reason: string) => void;

const MAX_REMARKS = 100_000;

/** One file on its way to becoming a batch. It sees to it that a line ends as a record or as a remark. */
export class BatchBuilder {
    readonly batch: Batch;
    /** Whether the competitions are what the file is about, and not just named on the way to its matches. */
    listsCompetitions = false;
    private readonly leagues = new Map<string, CatalogueLeague>();
    private currentLine = 1;

    constructor(
        kind: SourceKind,
        readonly context: ReadContext
    ) {
        this.batch = newBatch(kind);
    }

    line(line: number, read: (note: Note) => void): void {
        const { remarks } = this.batch;
        const before = remarks.length;
        this.currentLine = line;
        try {
            read((reason) => remarks.push({ line, reason, skipped: false }));
        } catch (error) {
            if (error instanceof UnreadableFile) throw new UnreadableFile(error.message, line);
            if (!(error instanceof UnreadableLine)) throw error;
            remarks.length = before;
            this.skip(line, error.message);
        }
    }

    skip(line: number, reason: string): void {
        const { remarks } = this.batch;
        if (remarks.push({ line, reason, skipped: true }) > MAX_REMARKS) {
            throw new UnreadableFile(`${remarks[0].reason}; and too many other lines cannot be read`, remarks[0].line);
        }
    }

    /** The league that a source means, in the catalogue or outside it. The batch keeps what the source called it. */
    leagueNamed(competition: CompetitionName, describe = leagueFor): CatalogueLeague {
        const key = JSON.stringify(competition);
        let league = this.leagues.get(key);
        if (!league) {
            this.leagues.set(key, (league = describe(competition)));
            this.batch.competitions.push({ ...competition, line: this.currentLine, leagueId: league.id });
        }
        return league;
    }

    /** A league of the catalogue, or one that an earlier import has made. */
    leagueWithId(id: string): CatalogueLeague | undefined {
        const listed = findLeague(id);
        const stored = listed ? undefined : this.context.storedLeagues.find((league) => league.id === id);
        if (!stored) return listed;
        const { name, countryCode, kind, seasonKind, tier, category } = stored;
        return this.leagueNamed(
            { name, countryCode, kind, seasonKind, tier: tier ?? undefined, women: category === 'women' },
            () => stored
        );
    }

    /** A few bad lines do not cost a file its good ones, but a file with only bad ones is refused. */
    finish(): Batch {
        const { matches, statistics, standings, players, deductions, aliases, remarks } = this.batch;
        const isEmpty = [matches, statistics, standings, players, deductions, aliases].every(({ length }) => length === 0);
        remarks.sort((a, b) => a.line - b.line);
        if (isEmpty && !this.listsCompetitions && remarks.some(({ skipped }) => skipped)) {
            throw new UnreadableFile(`${remarks[0].reason}; and no other line can be read`, remarks[0].line);
        }
        this.batch.figuresRead = labelsOfFiguresIn([...matches, ...statistics.map(({ figures }) => figures)]);
        return this.batch;
    }
}

function labelsOfFiguresIn(matches: Partial<MatchFigures>[]): string[] {
    const read = FIGURES.filter(({ home, away }) => matches.some((match) => (match[home] ?? match[away] ?? null) !== null));
    return read.map(({ label }) => label);
}
