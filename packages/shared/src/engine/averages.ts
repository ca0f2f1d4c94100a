import type { StoredLeague } from '../football';
import { firstListOf, type ListKind } from '../football/sideLists';
import { MEASURES, type MatchMeasureKey } from '../measures';
import { countsForTable } from '../tables';
import { keepMatches, storedHistory, type History } from './histories/segments';
import { RecentlyUsed } from './recentlyUsed';
import type { Average, SeasonMatches } from './types';
import { scorerOf, type MatchScorer } from './values/matchScorer';
import { gapsIn, NO_DATA } from './values/rangeReaders';
import { averageAggregate, type Aggregate } from './values/walk';

/** From a total of some matches' scores, in which those with no data still are. */
export function averageOf(scores: number, count: number, aggregate: Aggregate): Average | null {
    const gaps = gapsIn(scores);
    return count > gaps ? { value: aggregate(scores - gaps * NO_DATA, count - gaps), matches: count - gaps } : null;
}

/** Gives each of the league's lists, cut down to the wanted matches of the league's latest season. */
function seasonHistories(league: StoredLeague, stage?: number): (list: number) => History {
    const { matchStages, seasonStarts } = league;
    const firstMatch = Math.max(0, seasonStarts[league.seasons.indexOf(league.league.season)] ?? 0);
    const isWanted = (match: number): boolean =>
        stage === undefined ? league.inSeason(match) : matchStages[match] === stage || countsForTable(league, stage, match);

    const since = stage === undefined || league.inSeason(matchStages.indexOf(stage)) ? firstMatch : 0;
    const everyMatch = storedHistory(league, firstListOf('league', 0), since);
    const wanted = keepMatches(everyMatch, isWanted);
    const wantsAll = wanted?.from === everyMatch?.from && wanted?.to === everyMatch?.to;
    return (list) => (wantsAll ? storedHistory(league, list, since) : keepMatches(storedHistory(league, list, since), isWanted));
}

/** Averages over the latest season of each league, by the same scores as criteria. */
export class SeasonAverages {
    private readonly scorers = new RecentlyUsed<MatchScorer>();
    private readonly histories = new Map<string, (list: number) => History>();

    ofTeams(league: StoredLeague, measureKey: MatchMeasureKey, { venue = 'all', stage }: SeasonMatches): (Average | null)[] {
        const averageOver = this.averager(league, measureKey, stage);
        return Array.from({ length: league.teamCount }, (_, team) => averageOver(venue, team, team + 1));
    }

    ofLeague(league: StoredLeague, measureKey: MatchMeasureKey, { venue = 'home', stage }: SeasonMatches): Average | null {
        const averageOver = this.averager(league, measureKey, stage);
        const isOneSide = venue === 'home' || MEASURES[measureKey].ofWholeMatch;
        return isOneSide ? averageOver('league', 0, 1) : averageOver(venue, 0, league.teamCount);
    }

    /** Averages the lists of a kind from `first` up to `end`. */
    private averager(
        league: StoredLeague,
        measureKey: MatchMeasureKey,
        stage?: number
    ): (kind: ListKind, first: number, end: number) => Average | null {
        const measure = MEASURES[measureKey];
        const { figures, totalOf } = this.scorers.get(measureKey, () => scorerOf(measure));
        if ((league.figuresHeld & figures) !== figures) return () => null;

        const key = `${league.id} ${stage}`;
        const historyOf = this.histories.get(key) ?? seasonHistories(league, stage);
        this.histories.set(key, historyOf);
        const aggregate = averageAggregate(measure);
        return (kind, first, end) => {
            let scores = 0;
            let count = 0;
            for (let number = first; number < end; number++) {
                for (let segment = historyOf(firstListOf(kind, league.teamCount) + number); segment; segment = segment.older) {
                    scores += totalOf(league, segment.list, segment.from, segment.to);
                    count += segment.to - segment.from;
                }
            }
            return averageOf(scores, count, aggregate);
        };
    }
}
