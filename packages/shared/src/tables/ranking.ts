import type { TableSection, TieBreak } from '../football';

/** A team's results so far in one stage. */
export interface TeamRecord {
    team: number;
    /** Its place in the order of names, which separates teams that nothing else does. */
    nameOrder: number;
    played: number;
    won: number;
    drawn: number;
    goalsFor: number;
    goalDiff: number;
    points: number;
    /** Of a stage before a split, whose points may be halved. */
    earlierPoints: number;
    halved?: TableSection['halved'];
    laterPoints: number;
    results: { opponent: number; scored: number; conceded: number; away: boolean }[];
}

/** What tied teams did against each other. */
interface MeetingsRecord {
    points: number;
    goalDiff: number;
    goalsFor: number;
    awayGoals: number;
}

/** Below zero if the first is the better. */
type Order<Record> = (one: Record, other: Record) => number;

interface TieBreaker {
    overall: Order<TeamRecord>;
    /** Separates the teams that `overall` leaves level, once all of them have met `meetings` times. */
    amongTied?: { meetings: number; order: Order<MeetingsRecord> };
}

const byPoints: Order<MeetingsRecord | TeamRecord> = (one, other) => other.points - one.points;
const byPointsAndGoalDiff: Order<MeetingsRecord | TeamRecord> = (one, other) =>
    other.points - one.points || other.goalDiff - one.goalDiff;
const byWhatIsLeft: Order<TeamRecord> = (one, other) =>
    other.goalDiff - one.goalDiff || other.goalsFor - one.goalsFor || one.nameOrder - other.nameOrder;

const awayGoals = ({ results }: TeamRecord): number => results.reduce((sum, { away, scored }) => sum + (away ? scored : 0), 0);
const awayWins = ({ results }: TeamRecord): number =>
    results.filter(({ away, scored, conceded }) => away && scored > conceded).length;

const TIE_BREAKERS: Record<TieBreak, TieBreaker> = {
    goalDifference: { overall: byPoints },
    wins: { overall: (one, other) => other.points - one.points || other.won - one.won },
    goalDifferenceThenAway: {
        overall: (one, other) =>
            byPointsAndGoalDiff(one, other) ||
            other.goalsFor - one.goalsFor ||
            awayGoals(other) - awayGoals(one) ||
            other.won - one.won ||
            awayWins(other) - awayWins(one),
    },
    headToHead: { overall: byPoints, amongTied: { meetings: 2, order: byPointsAndGoalDiff } },
    goalDifferenceThenHeadToHead: {
        overall: byPointsAndGoalDiff,
        amongTied: {
            meetings: 0,
            order: (one, other) =>
                byPointsAndGoalDiff(one, other) || other.goalsFor - one.goalsFor || other.awayGoals - one.awayGoals,
        },
    },
};

export const pointsFor = (scored: number, conceded: number): number => (scored > conceded ? 3 : Number(scored === conceded));

/** `null` until the team has met each of the others often enough. */
function recordAgainst({ team, results }: TeamRecord, tied: number[], meetings: number): MeetingsRecord | null {
    const record = { points: 0, goalDiff: 0, goalsFor: 0, awayGoals: 0 };
    const timesMet = tied.map((other): number => (other === team ? meetings : 0));
    for (let at = 0; at < results.length; at++) {
        const place = tied.indexOf(results[at].opponent);
        if (place < 0) continue;
        const { scored, conceded, away } = results[at];
        timesMet[place]++;
        record.points += pointsFor(scored, conceded);
        record.goalDiff += scored - conceded;
        record.goalsFor += scored;
        if (away) record.awayGoals += scored;
    }
    return timesMet.every((times) => times >= meetings) ? record : null;
}

function separate(tied: TeamRecord[], { meetings, order }: NonNullable<TieBreaker['amongTied']>): TeamRecord[] {
    const teams = tied.map(({ team }) => team);
    const among = new Map<TeamRecord, MeetingsRecord>();
    for (const record of tied) {
        const against = recordAgainst(record, teams, meetings);
        if (!against) return tied;
        among.set(record, against);
    }
    return tied.sort((one, other) => order(among.get(one)!, among.get(other)!) || byWhatIsLeft(one, other));
}

/** Sorts the records in place, from first to last. */
export function rankRecords(records: TeamRecord[], tieBreak: TieBreak): void {
    const { overall, amongTied } = TIE_BREAKERS[tieBreak];
    records.sort((one, other) => overall(one, other) || byWhatIsLeft(one, other));
    if (!amongTied) return;

    for (let first = 0, end = 1; end <= records.length; end++) {
        if (end < records.length && overall(records[first], records[end]) === 0) continue;
        if (end - first > 1) records.splice(first, end - first, ...separate(records.slice(first, end), amongTied));
        first = end;
    }
}
