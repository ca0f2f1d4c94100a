import type { StoredLeague } from '../../football';
import { firstListOf, type ListKind } from '../../football/sideLists';
import { merge, storedHistory, type History } from './segments';

/** A club or a referee as one league knows it. */
export interface Membership {
    league: StoredLeague;
    /** A position in the league's teams, or in its referees. */
    number: number;
}

export interface Participant {
    memberships: Membership[];
    /** Its matches from all its leagues, merged when first asked for. */
    histories: Partial<Record<ListKind, History>>;
}

/** A membership fits one number, which spares an object for each of the many who have only one. */
const PER_LEAGUE = 2 ** 16;

/** Clubs, or referees, across leagues: the same id in two leagues is one of them. */
export class Participants {
    private shared?: Map<StoredLeague, (Participant | undefined)[]>;

    constructor(
        private readonly leagues: readonly StoredLeague[],
        private readonly idsOf: (league: StoredLeague) => readonly string[],
        private readonly cutoff: number
    ) {}

    /** By number, those who are in another league too. `undefined` if none is. */
    sharedIn(league: StoredLeague): (Participant | undefined)[] | undefined {
        return (this.shared ??= this.findShared()).get(league);
    }

    of(league: StoredLeague, number: number): Participant {
        return this.sharedIn(league)?.[number] ?? { memberships: [{ league, number }], histories: {} };
    }

    withId(id: string): Participant | null {
        const league = this.leagues.find((each) => this.idsOf(each).includes(id));
        return league ? this.of(league, this.idsOf(league).indexOf(id)) : null;
    }

    /** Its finished matches since the cut-off, from all its leagues. */
    historyOf({ memberships, histories }: Participant, kind: ListKind): History {
        const historyIn = ({ league, number }: Membership): History =>
            storedHistory(league, firstListOf(kind, league.teamCount) + number, league.firstMatchFrom(this.cutoff));
        return (histories[kind] ??= memberships.map(historyIn).reduce(merge));
    }

    private findShared(): Map<StoredLeague, (Participant | undefined)[]> {
        const { leagues } = this;
        const firstSeen = new Map<string, number>();
        const shared = new Map<StoredLeague, (Participant | undefined)[]>();
        const enrol = (participant: Participant, league: StoredLeague, number: number): Participant => {
            if (!shared.has(league)) shared.set(league, new Array(this.idsOf(league).length).fill(undefined));
            participant.memberships.push({ league, number });
            return (shared.get(league)![number] = participant);
        };
        const meetAgain = (place: number, league: StoredLeague, number: number): void => {
            const [firstLeague, firstNumber] = [leagues[Math.floor(place / PER_LEAGUE)], place % PER_LEAGUE];
            const known = shared.get(firstLeague)?.[firstNumber];
            enrol(known ?? enrol({ memberships: [], histories: {} }, firstLeague, firstNumber), league, number);
        };

        leagues.forEach((league, position) => {
            const ids = this.idsOf(league);
            for (let number = 0, { length } = ids; number < length; number++) {
                const place = firstSeen.get(ids[number]);
                if (place === undefined) firstSeen.set(ids[number], position * PER_LEAGUE + number);
                else meetAgain(place, league, number);
            }
        });
        return shared;
    }
}
