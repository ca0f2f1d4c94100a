import { type FigureName, FIGURES, type MatchFigures } from '@football-filter/shared';
import { z } from 'zod';
import type { BatchBuilder, Note } from '../../BatchBuilder';
import { UnreadableFile } from '../../errors';
import { readOptionalFigure } from '../../fields/figures';
import { dropUncollectedZeros } from '../../fields/uncollected';
import { idOf, type Reply } from './common';

const values = z.array(z.object({ type: z.string(), value: z.union([z.number(), z.string()]).nullish() })).nullish();

/** The first half's are there when the call asked for `half=true`. */
export const teamStatisticsSchema = z.object({ team: z.object({ id: z.int() }), statistics: values, statistics_1h: values });
type TeamStatistics = z.infer<typeof teamStatisticsSchema>;

const TYPES: Partial<Record<FigureName, string>> = {
    Corners: 'Corner Kicks',
    CornersHT: 'Corner Kicks',
    YellowCards: 'Yellow Cards',
    RedCards: 'Red Cards',
    Shots: 'Total Shots',
    ShotsOnTarget: 'Shots on Goal',
    Fouls: 'Fouls',
    Xg: 'expected_goals',
};

export function figuresOfStatistics(home: TeamStatistics, away: TeamStatistics, note: Note): Partial<MatchFigures> {
    const figures: Partial<MatchFigures> = {};
    for (const figure of FIGURES.filter(({ name }) => name in TYPES)) {
        for (const [side, team] of [['home', home] as const, ['away', away] as const]) {
            const list = figure.name.endsWith('HT') ? team.statistics_1h : team.statistics;
            const value = list?.find(({ type }) => type === TYPES[figure.name])?.value;
            figures[figure[side]] = readOptionalFigure(String(value ?? ''), `${side} ${figure.label}`, note, figure);
        }
    }
    dropUncollectedZeros(figures);

    // The provider leaves out a zero for cards. Where it has nothing else either, it did not cover the match.
    if (Object.values(figures).some(Boolean)) {
        for (const cards of ['homeYellowCards', 'awayYellowCards', 'homeRedCards', 'awayRedCards'] as const) figures[cards] ??= 0;
    }
    return figures;
}

export function readStatistics({ response, parameters }: Reply, builder: BatchBuilder): void {
    if (response.length === 0) return;
    const teams = z.tuple([teamStatisticsSchema, teamStatisticsSchema]).safeParse(response).data;
    const fixtureId = Number(parameters.fixture);
    if (!teams || !Number.isInteger(fixtureId) || 'type' in parameters) {
        throw new UnreadableFile("it needs the fixture's id and all the statistics of both teams; ask with ?fixture=ID alone");
    }
    builder.line(1, (note) => {
        const figures = figuresOfStatistics(...teams, note);
        builder.batch.statistics.push({ line: 1, providerId: idOf(fixtureId), homeProviderId: idOf(teams[0].team.id), figures });
    });
}
