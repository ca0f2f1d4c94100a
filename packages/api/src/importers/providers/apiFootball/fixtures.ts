import { DAY, type Kickoff, STAGE_NAMES } from '@football-filter/shared';
import { z } from 'zod';
import { type CatalogueLeague, formatOf } from '../../../catalogue';
import { addTo } from '../../../utils/collections';
import type { BatchBuilder, Note } from '../../BatchBuilder';
import { withGoalMinutes } from '../../fields/goalMinutes';
import { kickoffOf } from '../../fields/kickoff';
import { type Outcome, outcome, readOutcome } from '../../fields/outcome';
import { PLAY_OFF, readRound, type Round } from '../../fields/rounds';
import { figuresOf, type Score } from '../../fields/scores';
import { type Season, seasonLabel } from '../../fields/seasons';
import { MatchList } from '../../MatchList';
import { eachEntry, instant, providerReferee, scorePair } from '../replies';
import { idOf, leagueOf, leagueSchema, type Reply, seasonOf, teamOf, teamSchema, tournamentOf } from './common';
import { figuresOfStatistics, teamStatisticsSchema } from './statistics';

const eventSchema = z.object({
    time: z.object({ elapsed: z.int().nullish() }),
    team: z.object({ id: z.int().nullish() }),
    type: z.string(),
    detail: z.string().nullish(),
    comments: z.string().nullish(),
});

const fixtureSchema = z.object({
    fixture: z.object({
        id: z.int(),
        date: instant,
        referee: z.string().nullish(),
        status: z.object({ short: z.string().toUpperCase(), elapsed: z.int().min(0).max(150).nullable().catch(null) }),
    }),
    league: leagueSchema.extend({ round: z.string().nullish() }),
    teams: z.object({ home: teamSchema, away: teamSchema }),
    goals: scorePair,
    score: z.object({ halftime: scorePair, fulltime: scorePair, extratime: scorePair, penalty: scorePair }),
    // Only a fixture that was asked for by its id has these.
    events: z.array(eventSchema).nullish(),
    statistics: z.array(teamStatisticsSchema).nullish(),
});
type Fixture = z.infer<typeof fixtureSchema>;

const IN_PLAY = /^(1H|2H|ET|BT|P|LIVE)$/;
const FINISHED = /^(FT|AET|PEN)$/;

export function readFixtures({ response }: Reply, builder: BatchBuilder): void {
    const fixtures: { entry: Fixture; line: number }[] = [];
    const kickoffs = new Map<string, number[]>();
    const seasonKeyOf = ({ league }: Fixture): string => `${league.id} ${league.season}`;
    eachEntry(response, fixtureSchema, builder, (entry, line) => {
        fixtures.push({ entry, line });
        addTo(kickoffs, seasonKeyOf(entry), entry.fixture.date);
    });

    const seasons = new Map<string, Season>();
    const matches = new MatchList(builder);
    for (const { entry, line } of fixtures) {
        builder.line(line, (note) => {
            const [key, league] = [seasonKeyOf(entry), leagueOf(entry.league, builder)];
            const season = seasons.get(key) ?? seasonOf(league, entry.league.season, kickoffs.get(key));
            seasons.set(key, season);
            matches.add(league, season, {
                line,
                providerId: idOf(entry.fixture.id),
                home: teamOf(entry.teams.home),
                away: teamOf(entry.teams.away),
                referee: providerReferee(entry.fixture.referee, note),
                ...kickoffOfFixture(entry, league),
                ...roundOf(entry, league, season),
                ...outcomeOf(entry, note),
            });
        });
    }
    matches.finish();
}

function kickoffOfFixture({ fixture: { date, status } }: Fixture, league: CatalogueLeague): Kickoff {
    return status.short === 'TBD' ? kickoffOf(date - (date % DAY), null, league.timeZone) : { kickoff: date, timeKnown: true };
}

function roundOf({ fixture, league: { name, round: written } }: Fixture, league: CatalogueLeague, season: Season): Round {
    const text = written ?? '';
    // Every matchday has a number, so `Relegation Round` alone is a play-off.
    if (!/ [-–—] \d+$|^(group \w+|regular season|league (stage|phase)|apertura|clausura|)$/i.test(text)) return PLAY_OFF;

    const round = readRound(text, league);
    const isNumberedStage = round.stage === STAGE_NAMES.firstStage || round.stage === STAGE_NAMES.secondStage;
    if (round.playOff || (round.stage !== null && !isNumberedStage)) return round;
    const halfOfYear = Math.floor(new Date(fixture.date).getUTCMonth() / 6);
    const byDate = isNumberedStage ? formatOf(league.id, seasonLabel(season))?.tournaments?.[halfOfYear] : undefined;
    return { ...round, stage: tournamentOf(name) ?? byDate ?? round.stage };
}

function outcomeOf(entry: Fixture, note: Note): Outcome {
    const { short: status, elapsed } = entry.fixture.status;
    const { goals, score } = entry;
    if (status === 'HT') return outcome('halftime', figuresOf({ Goals: goals, GoalsHT: goals }));
    // In the first half, `halftime` is only the score so far.
    const halfTime = /^(1H|LIVE)$/.test(status) ? undefined : score.halftime;
    if (IN_PLAY.test(status)) return outcome('live', figuresOf({ Goals: goals, GoalsHT: halfTime }), elapsed);
    if (FINISHED.test(status)) return readOutcome(resultOf(entry, note), status, note);
    return readOutcome({ figures: figuresOf({ Goals: goals }) }, status === 'TBD' ? '' : status, note);
}

/** `goals` includes extra time, `fulltime` does not, and `extratime` has only the goals scored in it. */
function resultOf({ fixture, teams, goals, score, events, statistics }: Fixture, note: Note): Score {
    const extraTime = fixture.status.short === 'AET' || (fixture.status.short === 'PEN' && score.extratime !== undefined);
    const [home, away] = [teams.home, teams.away].map(({ id }) => statistics?.find(({ team }) => team.id === id));
    const figures = {
        ...(home && away && figuresOfStatistics(home, away, note)),
        ...figuresOf({
            Goals: extraTime ? score.fulltime : (score.fulltime ?? goals),
            GoalsHT: score.halftime,
            GoalsAET: extraTime ? goals : undefined,
            ShootOut: score.penalty,
        }),
    };
    if (!events) return { figures, extraTime };

    const scored = events.filter(
        ({ type, detail, comments }) => /^goal$/i.test(type) && detail !== 'Missed Penalty' && comments !== 'Penalty Shootout'
    );
    const minutesOf = (teamId: number): number[] =>
        scored.flatMap(({ team, time: { elapsed } }) =>
            team.id === teamId && typeof elapsed === 'number' ? Math.min(elapsed, extraTime ? Infinity : 90) : []
        );
    return withGoalMinutes({ figures, extraTime }, [minutesOf(teams.home.id), minutesOf(teams.away.id)], note);
}
