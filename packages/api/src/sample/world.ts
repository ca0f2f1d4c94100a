import { DAY, endingOf, historyCutoff, isInPlay, MINUTE, NO_FIGURES, type Clock } from '@football-filter/shared';
import { CATALOGUE, type CatalogueLeague } from '../catalogue';
import type { FollowedMatch, MatchChange } from '../ingest';
import type { RevisedLeague } from '../ingest/served/leagueRecords';
import type { LeagueSource } from '../snapshots/leagueSource';
import { goalsBetween, withFinalFigures } from './figures';
import { changeTimes, progressAt, UPDATE_DELAY } from './progress';
import { sampleRecords } from './records';
import { archiveStart, fixtureId, fixturesDuring, horizonAt, startOfDay } from './schedule';
import type { Fixture, Period } from './seasons';
import { simulate, type SimulatedMatch } from './simulate';

/** Invented leagues, worked out from the clock whenever they are asked for. Nothing of them is stored. */
export interface SampleWorld extends LeagueSource {
    statesOf(matchIds: string[]): Promise<FollowedMatch[]>;
    /** The matches of the last days whose status has changed since then. */
    changesSince(time: number): MatchChange[];
}

interface SimulatedFixture {
    fixture: Fixture;
    simulated: SimulatedMatch;
}

/** The matches whose status can change on this day. */
function activeFixtures(league: CatalogueLeague, day: number): SimulatedFixture[] {
    const period = { from: day - UPDATE_DELAY - DAY, to: day + DAY + UPDATE_DELAY };
    return fixturesDuring(league, period).map((fixture) => ({ fixture, simulated: simulate(fixture) }));
}

function stateAt(fixture: Fixture, now: number): FollowedMatch {
    const simulated = simulate(fixture);
    const { status, minute } = progressAt(fixture, simulated, now);
    const finished = status === 'finished';
    const [homeGoals, awayGoals] = finished || isInPlay(status) ? goalsBetween(simulated, 1, minute ?? Infinity) : [null, null];
    const { kickoff, home, away } = fixture;
    const ending = finished ? endingOf(withFinalFigures({ ...NO_FIGURES }, fixture, simulated)) : undefined;
    return {
        id: fixtureId(fixture),
        status,
        minute,
        homeGoals,
        awayGoals,
        ending,
        kickoff,
        timeKnown: true,
        home: home.name,
        away: away.name,
    };
}

function oncePerDay<Result>(work: (day: number) => Result): (now: number) => Result {
    let last: { day: number; result: Result } | undefined;
    return (now) => {
        const day = startOfDay(now);
        if (last?.day !== day) last = { day, result: work(day) };
        return last.result;
    };
}

export function createSampleWorld(clock: Clock, leagues: readonly CatalogueLeague[] = CATALOGUE): SampleWorld {
    const activeByLeague = oncePerDay((day) => leagues.map((league) => activeFixtures(league, day)));
    const fixturesById = oncePerDay((day) => {
        const periodOf = (league: CatalogueLeague): Period => ({
            from: Math.max(archiveStart(league, day), historyCutoff(day)),
            to: horizonAt(day),
        });
        return new Map(
            leagues.flatMap((league) => fixturesDuring(league, periodOf(league))).map((fixture) => [fixtureId(fixture), fixture])
        );
    });

    let revised = { minute: NaN, leagues: new Map<string, RevisedLeague>() };

    /** A league's revision is the minute of its last change. */
    function revisedLeagues(now: number): ReadonlyMap<string, RevisedLeague> {
        const minute = Math.floor(now / MINUTE);
        if (minute === revised.minute) return revised.leagues;
        const latest = activeByLeague(now).map((active, position): RevisedLeague => {
            const changes = active
                .flatMap(({ fixture, simulated }) => changeTimes(fixture, simulated))
                .filter((time) => time <= now);
            return { league: leagues[position], revision: Math.max(startOfDay(now), ...changes) / MINUTE };
        });
        const isSame = latest.every(({ league, revision }) => revised.leagues.get(league.id)?.revision === revision);
        revised = { minute, leagues: isSame ? revised.leagues : new Map(latest.map((each) => [each.league.id, each])) };
        return revised.leagues;
    }

    return {
        sample: true,
        leagues: async () => revisedLeagues(clock()),

        async records(leagueId) {
            const now = clock();
            const found = revisedLeagues(now).get(leagueId);
            return found && { revision: found.revision, ...sampleRecords(found.league, now) };
        },

        async statesOf(matchIds) {
            const now = clock();
            return [...new Set(matchIds)].flatMap((id) => fixturesById(now).get(id) ?? []).map((fixture) => stateAt(fixture, now));
        },

        changesSince(time) {
            const now = clock();
            return activeByLeague(now)
                .flat()
                .flatMap(({ fixture, simulated }) => {
                    const [before, after] = [time, now].map((at) => progressAt(fixture, simulated, at).status);
                    return before === after ? [] : { id: fixtureId(fixture), kickoff: fixture.kickoff, before, after };
                });
        },
    };
}
