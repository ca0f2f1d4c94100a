import { modeOf, type Criterion, type CriterionProof } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { Tone } from '@/styles';

interface Explanation {
    message: string;
    tone?: Tone;
    icon?: string;
}

function whyNoTableValue(t: TFunction, { team, table }: CriterionProof): string {
    if (!table) return t('proof.notes.noTable', { team });
    return table.row.played === 0 ? t('proof.notes.notPlayed', { team }) : t('proof.notes.otherTable');
}

/** Whatever a reader could not tell from the numbers alone. */
export function explain(t: TFunction, criterion: Criterion, evidence: CriterionProof): Explanation[] {
    const { value, skipped, unresolved, fillsWindow, team } = evidence;
    const { window } = criterion;
    if (modeOf(criterion) === 'table') return value === null ? [{ message: whyNoTableValue(t, evidence) }] : [];

    const notes: Explanation[] = [];
    if (value === null) notes.push({ message: t('proof.notes.tooFew', { count: window }) });
    if (skipped > 0) notes.push({ message: t('proof.notes.skipped', { count: skipped }) });
    if (value === null && evidence.rows.length === 2 * window)
        notes.push({ message: t('proof.notes.searchLimit', { limit: 2 * window }) });
    if (fillsWindow) notes.push({ message: t('proof.notes.fillsWindow') });
    if (unresolved > 0)
        notes.push({ tone: 'warning', icon: 'timer-sand', message: t('proof.notes.unresolved', { team, count: unresolved }) });
    return notes;
}
