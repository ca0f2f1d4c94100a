import { modeOf, type Criterion, type CriterionProof } from '@football-filter/shared';
import type { TFunction } from 'i18next';

function whyNoTableValue(t: TFunction, { team, table }: CriterionProof): string {
    if (!table) return t('proof.notes.noTable', { team });
    return table.row.played === 0 ? t('proof.notes.notPlayed', { team }) : t('proof.notes.otherTable');
}

/** Whatever a reader could not tell from the numbers alone. Empty where they speak for themselves. */
export function explain(t: TFunction, criterion: Criterion, evidence: CriterionProof): string {
    const { value, rows, skipped, fillsWindow } = evidence;
    const { window } = criterion;
    if (modeOf(criterion) === 'table') return value === null ? whyNoTableValue(t, evidence) : '';

    const sentences = [
        value === null && t('proof.notes.tooFew', { count: window }),
        skipped > 0 && t('proof.notes.skipped', { count: skipped }),
        value === null && rows.length === 2 * window && t('proof.notes.searchLimit', { limit: rows.length }),
        fillsWindow && t('proof.notes.fillsWindow'),
    ];
    return sentences.filter(Boolean).join(' ');
}
