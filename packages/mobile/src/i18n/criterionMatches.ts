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

type Words = Translation['criteria'];

/** For each subject, the team that a sentence is about, and whose matches they are. */
export const SUBJECT_WORDS: Record<Subject, { team: keyof Words['teams']; owner: keyof Words['owners'] }> = {
    home: { team: 'home', owner: 'home' },
    away: { team: 'away', owner: 'away' },
    both: { team: 'both', owner: 'both' },
    either: { team: 'either', owner: 'either' },
    combined: { team: 'two', owner: 'two' },
    mean: { team: 'two', owner: 'two' },
    homeLead: { team: 'home', owner: 'two' },
    awayLead: { team: 'away', owner: 'two' },
    headToHead: { team: 'home', owner: 'two' },
    referee: { team: 'hosts', owner: 'referee' },
    league: { team: 'hosts', owner: 'league' },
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
        owner: t(`criteria.owners.${SUBJECT_WORDS[subject].owner}`),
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
