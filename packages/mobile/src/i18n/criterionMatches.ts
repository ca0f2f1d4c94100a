import { scopeOf, type Criterion, type Subject } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { Translation } from './locales';

/** How a sentence refers to whoever played the matches: as its own subject ("its", "their") or by name. */
export type Possession = 'its' | 'their' | 'owned';

/** The matches that a criterion reads, in the two forms that a sentence needs. */
export interface MatchesPhrase {
    /** "its last 5 home matches" */
    whole: string;
    /** "of its last 5 home matches" */
    part: string;
}

const OWNERS: Record<Subject, keyof Translation['criteria']['owners']> = {
    home: 'home',
    away: 'away',
    both: 'both',
    either: 'either',
    combined: 'two',
    mean: 'two',
    homeLead: 'two',
    awayLead: 'two',
    headToHead: 'two',
    referee: 'referee',
    league: 'league',
};

/** `numbered` is false where the window does not limit the matches: "its home matches this season". */
export function describeMatches(
    t: TFunction,
    criterion: Criterion,
    possession: Possession,
    numbered = scopeOf(criterion) !== 'season'
): MatchesPhrase {
    const { subject, venue, window } = criterion;
    const scope = scopeOf(criterion);
    const ground = venue === 'asFixture' ? 'all' : venue;
    const kind = subject === 'headToHead' ? 'meetings' : ground;
    const limits = [kind === 'meetings' ? ground : 'all', scope] as const;
    const words = {
        owner: t(`criteria.owners.${OWNERS[subject]}`),
        matches: numbered ? t(`criteria.recent.${kind}`, { count: window }) : t(`criteria.every.${kind}`),
        where: limits.flatMap((limit) => (limit === 'all' ? [] : t(`criteria.where.${limit}`))).join(' '),
    };
    // Most criteria leave `where` empty.
    const tidy = (text: string): string => text.replace(/ {2,}/g, ' ').trim();
    return {
        whole: tidy(t(`criteria.matches.${possession}.whole`, { ...words, count: numbered ? window : 2 })),
        part: tidy(t(`criteria.matches.${possession}.part`, words)),
    };
}
