import type { TableFigures } from './types';

export const TIE_BREAKS = [
    'goalDifference',
    'wins',
    'headToHead',
    'goalDifferenceThenHeadToHead',
    'goalDifferenceThenAway',
] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

/** The stage and section names that the backend words itself, so that the app can translate them. Any other is a source's own. */
export const STAGE_NAMES = {
    regularSeason: 'Regular season',
    afterSplit: 'After the split',
    apertura: 'Apertura',
    clausura: 'Clausura',
    firstStage: 'First stage',
    secondStage: 'Second stage',
    groupStage: 'Group stage',
    leaguePhase: 'League phase',
    championshipGroup: 'Championship group',
    promotionGroup: 'Promotion group',
    europeanPlacesGroup: 'European places group',
    placementGroup: 'Placement group',
    relegationGroup: 'Relegation group',
} as const;

export interface StageTableRow extends TableFigures {
    /** A position in the league's teams. */
    team: number;
    /** These five are `null` in a table that version 1.1 made. */
    won: number | null;
    drawn: number | null;
    lost: number | null;
    goalsFor: number | null;
    goalsAgainst: number | null;
}

/** Some consecutive rows of a split league's table, which no team can leave. */
export interface TableSection {
    name: string | null;
    size: number;
    /** Where its teams carry only half of their points on: which way an odd number is rounded. */
    halved?: 'up' | 'down';
}

export interface StageTable {
    /** `null` where the stage has one table. */
    group: string | null;
    /** Whether the rows are as a source published them. Otherwise they are computed from the results. */
    published: boolean;
    /** From top to bottom. Empty unless the league has split. */
    sections: TableSection[];
    /** From first to last. */
    rows: StageTableRow[];
}

/** A part of a season that has tables, with all that is needed to compute them again for any day. */
export interface Stage {
    /** A position in the league's seasons. */
    season: number;
    /** `null` in a season of one stage. */
    name: string | null;
    /** From when table measures read this stage, in minutes since 1970. `null` if it leaves too many teams out for that. */
    currentFrom: number | null;
    tieBreak: TieBreak;
    /** After a split: the position of the earlier stage whose results count here too. */
    carries: number | null;
    /** Points awarded, or taken if negative. */
    adjustments: { team: number; points: number }[];
    /** One for each of the groups that play side by side. */
    tables: StageTable[];
}

/** The position of the stage that a season's table measures read at a time, in minutes since 1970; -1 if it has none. */
export function currentStage(stages: readonly Stage[], season: number, time: number): number {
    let current = -1;
    stages.forEach((stage, position) => {
        if (stage.season === season && stage.currentFrom !== null && (current < 0 || stage.currentFrom <= time)) current = position;
    });
    return current;
}
