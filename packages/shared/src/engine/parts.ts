import { readsTwoTeams, scopeOf, type Criterion, type Scope, type FixtureSide } from '../filters';
import type { PartSubject } from './types';

/** Which matches a part of a criterion reads. */
export interface MatchChoice {
    subject: PartSubject;
    venue: FixtureSide | 'all';
    scope: Scope;
}

/** What a criterion asks of one team, or of one list of matches. */
export interface Part extends MatchChoice {
    criterion: Criterion;
}

/** One part, or the home team's and then the away team's. */
export function partsOf(criterion: Criterion): Part[] {
    const { subject, venue } = criterion;
    const scope = scopeOf(criterion);
    const subjects: PartSubject[] = readsTwoTeams(subject) ? ['home', 'away'] : [subject];
    return subjects.map((each) => ({
        subject: each,
        venue: venue === 'asFixture' ? (each === 'away' ? 'away' : 'home') : venue,
        scope,
        criterion,
    }));
}
