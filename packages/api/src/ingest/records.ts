import type { Kickoff, MatchFigures, MatchStatus, TableFigures } from '@football-filter/shared';

/** Where sources disagree, the one whose kind stands first here wins. */
export const SOURCE_KINDS = ['feed', 'api-football', 'football-data.org', 'football-data.co.uk', 'csv', 'openfootball'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** A provider's own number for a competition, a team, a match or a player: `api-football:39`. It outranks any name. */
export type ProviderId = `${string}:${number}`;

/** A competition as one source names it. It may be outside the catalogue. */
export interface CompetitionName {
    /** Without the season, but with any sponsor or group: `Serie C Group A`. */
    name: string;
    /** `INT` for a competition between countries. */
    countryCode: string;
    providerId?: ProviderId;
    /** The rest is there only where the source says it. A tier counts from 1: `ENGLAND 2`. */
    tier?: number;
    women?: boolean;
    kind?: 'league' | 'cup';
    seasonKind?: 'calendar' | 'split';
}

export interface CompetitionRecord extends CompetitionName {
    line: number;
    /** What the batch's other records call it: the catalogue's id, or else the one made from its country and name. */
    leagueId: string;
}

/** A team as one source spells it. */
export interface TeamName {
    name: string;
    /** The source's own unique label, where its names alone can repeat. */
    ident?: string;
    /** Where the source says it, as it does in competitions between countries. */
    countryCode?: string;
    providerId?: ProviderId;
}

interface SeasonRecord {
    /** Where the record stands in its file or batch, from 1. */
    line: number;
    /** A catalogue id, or that of one of the batch's `competitions`. */
    leagueId: string;
    /** `2025` or `2025/26`. */
    season: string;
}

export interface MatchRecord extends SeasonRecord, Kickoff, MatchFigures {
    /** One of the parts that follow each other in a season: `Apertura`, `Championship group`. `null` for the regular season. */
    stage: string | null;
    /** One of the parts that are played side by side: `Group A`, `Eastern Conference`. */
    group?: string;
    /** A play-off or knockout round, which never counts for a table. */
    playOff: boolean;
    home: TeamName;
    away: TeamName;
    status: MatchStatus;
    minute: number | null;
    referee: string | null;
    providerId?: ProviderId;
    /** When the source wrote this, in milliseconds since 1970. */
    updatedAt?: number;
}

/** A match's figures that came apart from its fixture, and perhaps before it. They cover extra time, if there was any. */
export interface StatisticsRecord {
    line: number;
    /** That of the match. */
    providerId: ProviderId;
    /** The team that `figures` calls home. The reply does not say that it was: if it was the away team, swap the sides. */
    homeProviderId: ProviderId;
    figures: Partial<MatchFigures>;
}

export interface StandingRow extends TableFigures {
    team: TeamName;
    won: number;
    drawn: number;
    lost: number;
    goalsFor: number;
}

/** One table, as its source published it. */
export interface StandingsRecord extends SeasonRecord {
    stage: string | null;
    group?: string;
    rows: StandingRow[];
    updatedAt?: number;
}

export interface PlayerRecord extends Omit<SeasonRecord, 'season'> {
    /** `null` where the file does not say: the league's latest season. */
    season: string | null;
    name: string;
    team: TeamName;
    goals: number | null;
    assists: number | null;
    yellowCards: number | null;
    providerId?: ProviderId;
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

/** What a file, a feed call or the sample world says, as plain JSON. It is stored whole or not at all. */
export interface Batch {
    kind: SourceKind;
    /** Those that the source names. One that it calls by a catalogue id needs no record. */
    competitions: CompetitionRecord[];
    matches: MatchRecord[];
    statistics: StatisticsRecord[];
    standings: StandingsRecord[];
    players: PlayerRecord[];
    deductions: DeductionRecord[];
    aliases: AliasRecord[];
    remarks: LineRemark[];
    /** For the report: `goals`, `corners`, `expected goals`. */
    figuresRead: string[];
    /** For the report: the headings that no figure is read from, as the file writes them. */
    columnsPassedOver: string[];
}

export function newBatch(kind: SourceKind, content: Partial<Batch> = {}): Batch {
    return {
        kind,
        competitions: [],
        matches: [],
        statistics: [],
        standings: [],
        players: [],
        deductions: [],
        aliases: [],
        remarks: [],
        figuresRead: [],
        columnsPassedOver: [],
        ...content,
    };
}
