import type { Kickoff, MatchFigures, MatchStatus } from '@football-filter/shared';

/** A team as one source spells it. */
export interface TeamName {
    name: string;
    /** The source's own unique label, where its names alone can repeat. */
    ident?: string;
    /** Where the source says it, as it does in competitions between countries. */
    countryCode?: string;
}

interface SeasonRecord {
    /** Where the record stands in its file or batch, from 1. */
    line: number;
    leagueId: string;
    /** `2025` or `2025/26`. */
    season: string;
}

export interface MatchRecord extends SeasonRecord, Kickoff, MatchFigures {
    /** `Apertura`, `Championship group`; `null` in a season of one stage. */
    stage: string | null;
    /** A play-off or knockout round, which never counts for a table. */
    playOff: boolean;
    home: TeamName;
    away: TeamName;
    status: MatchStatus;
    minute: number | null;
    referee: string | null;
}

export interface PlayerRecord extends Omit<SeasonRecord, 'season'> {
    /** `null` where the file does not say: the league's latest season. */
    season: string | null;
    name: string;
    team: TeamName;
    goals: number | null;
    assists: number | null;
    yellowCards: number | null;
}

export interface DeductionRecord extends SeasonRecord {
    team: TeamName;
    /** Added to the team's points, so a deduction is negative. */
    points: number;
}

/** Several spellings of one club. */
export interface AliasRecord {
    line: number;
    countryCode: string;
    name: string;
    aliases: string[];
}

/** A line that was skipped, or stored with a part left out. */
export interface LineRemark {
    line: number;
    reason: string;
    skipped: boolean;
}

/** What a file, a feed call or the sample world hands to the ingest service. It is stored whole or not at all. */
export interface Batch {
    /** Who publishes it: `football-data`, `openfootball`, `feed`. A source may correct itself; another only fills gaps. */
    source: string;
    matches: MatchRecord[];
    players: PlayerRecord[];
    deductions: DeductionRecord[];
    aliases: AliasRecord[];
    remarks: LineRemark[];
}

export function newBatch(source: string, content: Partial<Batch> = {}): Batch {
    return { source, matches: [], players: [], deductions: [], aliases: [], remarks: [], ...content };
}
