import type { MatchSummary } from '@football-filter/shared';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { NewerAnswerOffer } from '@/components/runs/NewerAnswerOffer';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useLivePolling } from '@/hooks/useLivePolling';

interface ResultsRefresherProps {
    run: FrozenRun;
    matches: readonly MatchSummary[];
}

function Refreshing({ run, matches }: ResultsRefresherProps): ReactElement {
    useLivePolling(matches);
    return <NewerAnswerOffer run={run} showsNothing={matches.length === 0} />;
}

/**
 * Keeps a list's live scores fresh, and offers a newer answer. It stands apart from the list, which then need not redraw
 * when the focus or the downloads change, and it starts after the first paint, since it looks through every match.
 */
export const ResultsRefresher = memo(function ResultsRefresher(props: ResultsRefresherProps): ReactElement | null {
    return useDeferredValue(true, false) ? <Refreshing {...props} /> : null;
});
