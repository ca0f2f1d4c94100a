import { anyPair, groupBy } from '../../utils/collections';
import { memoize } from '../../utils/memoize';
import type { MatchRecord } from '../records';
import { pairingKey } from '../sources/names';
import { dayOf, groupByDay, isResult, isSameDay, timeBetween } from './match';
import { coverageOf, hasMoved, showsRepeats } from './moves';
import type { Statement } from './statement';

type SameMatchTest = (one: Statement[], other: Statement[]) => boolean;

/** Sorts a region's statements into sets that are about one match each. Both come highest source first. */
export function groupStatements(statements: Statement[]): Statement[][] {
    // A provider's id outranks names and dates, so its statements go wherever the highest of them goes.
    const identified = [...groupBy(statements, (statement) => statement.record.providerId ?? statement).values()];
    const isMoved = movedMatchTest(statements);
    const pairings = groupBy(identified, ([{ home, away }]) => (home < away ? home + away : away + home));

    const matches = [...pairings.values()].flatMap((meetings) => {
        const byDay = [...groupBy(meetings, ([{ leagueId, home }]) => leagueId + home).values()]
            .flatMap((hosted) => groupByDay(hosted, ([{ record }]) => record))
            .map((sets) => sets.flat());
        const hasOneSource = byDay.every((set) => set.every(({ source }) => source === byDay[0][0].source));
        return hasOneSource ? byDay : joinClosest(joinClosest(byDay, isOnOneDay), isMoved);
    });
    return joinSameResults(joinSameResults(matches, 'home'), 'away').map((set) =>
        set.sort((one, other) => one.source.rank - other.source.rank)
    );
}

/** A source that has one name for two clubs gives a match the wrong opponent. The team, the day and the score still tell which it is. */
function joinSameResults(sets: Statement[][], side: 'home' | 'away'): Statement[][] {
    const alike = groupBy(sets, (set) => {
        const [{ leagueId, record, [side]: team }] = set;
        return isResult(record) && record.homeGoals !== null
            ? `${leagueId} ${team} ${dayOf(record)} ${record.homeGoals} ${record.awayGoals}`
            : set;
    });
    return [...alike.values()].flatMap((results) => (results.length > 1 ? joinClosest(results, () => true) : results));
}

/** Sources differ on who is at home on neutral ground, and on whether play-offs are a competition of their own. */
function isOnOneDay([one]: Statement[], [other]: Statement[]): boolean {
    return isSameDay(one.record, other.record);
}

function movedMatchTest(statements: Statement[]): SameMatchTest {
    const byLeague = groupBy(statements, ({ leagueId }) => leagueId);
    const scheduleOf = memoize((leagueId: string) => {
        const listings = [...groupBy(byLeague.get(leagueId)!, ({ source }) => source)];
        const recordsOf = (listed: Statement[]): MatchRecord[] => listed.map(({ record }) => record);
        return {
            hasRepeats: listings.some(([, listed]) => showsRepeats(recordsOf(listed), pairingKey)),
            // The feed may send only chosen matches, so one that it lacks proves nothing.
            coverage: new Map(
                listings.map(([source, listed]) => [source, coverageOf(source.kind === 'feed' ? [] : recordsOf(listed))])
            ),
        };
    });

    return (one, other) => {
        const [known, candidate] = hasResult(one) ? [one, other] : [other, one];
        const [first, second] = [known, candidate].map((set) => set.find(({ record }) => isResult(record)) ?? set[0]);
        if (first.leagueId !== second.leagueId || first.home !== second.home || first.record.season !== second.record.season)
            return false;

        const { hasRepeats, coverage } = scheduleOf(first.leagueId);
        const covers = (set: Statement[], { record }: Statement): boolean =>
            set.some(({ source }) => coverage.get(source)?.(record));
        return hasMoved(first.record, second.record, {
            hasRepeats,
            isContradicted: covers(known, second) || covers(candidate, first),
        });
    };
}

function hasResult(set: Statement[]): boolean {
    return set.some(({ record }) => isResult(record));
}

/** Joins the sets that pass the test, the closest in time first. A source that lists two meetings keeps them apart. */
function joinClosest(sets: Statement[][], areOne: SameMatchTest): Statement[][] {
    const distance = ([[one], [other]]: Statement[][]): number => timeBetween(one.record, other.record);
    const canJoin = ([one, other]: Statement[][]): boolean =>
        one.length > 0 && other.length > 0 && !anyPair(one, other, (a, b) => a.source === b.source) && areOne(one, other);

    const pairs = sets.flatMap((one, index) => sets.slice(index + 1).map((other) => [one, other])).filter(canJoin);
    for (const pair of pairs.sort((one, other) => distance(one) - distance(other))) {
        if (canJoin(pair)) pair[0].push(...pair[1].splice(0));
    }
    return sets.filter((set) => set.length > 0);
}
