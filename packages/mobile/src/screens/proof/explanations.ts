import { isStreakWithinWindow, modeOf, scopeOf } from '@football-filter/shared';
import type { PartProps } from './proofWords';

/** Whatever a reader could not tell from the numbers alone. Empty where they speak for themselves. */
export function explain({ criterion, part, words: { t } }: PartProps): string {
    const { name, value, missing, rows, skipped, fillsWindow } = part;
    const { window } = criterion;
    if (missing && missing !== 'tooFewMatches') return t(`proof.missing.${missing}`, { name });

    const stoppedLooking = missing && scopeOf(criterion) !== 'season' && rows.length === 2 * window;
    const sentences = [
        missing && t('proof.missing.tooFewMatches', { count: window }),
        skipped > 0 && t('proof.notes.skipped', { count: skipped }),
        stoppedLooking && t('proof.notes.searchLimit', { limit: rows.length }),
        fillsWindow && t('proof.notes.fillsWindow'),
        isStreakWithinWindow(criterion) && value === window && t('proof.notes.withinWindow', { count: window }),
    ];
    return sentences.filter(Boolean).join(' ');
}

/** What results that have not come in may have changed. */
export function unresolvedWarning({ criterion, part, words: { t } }: PartProps): string | null {
    const { unresolved: count, unresolvedInStreak } = part;
    if (count === 0) return null;
    if (modeOf(criterion) === 'table') return t('proof.unresolved.table', { count });
    if (unresolvedInStreak > 0) return t('proof.unresolved.streak', { count: unresolvedInStreak });
    return t('proof.unresolved.matches', { count });
}
