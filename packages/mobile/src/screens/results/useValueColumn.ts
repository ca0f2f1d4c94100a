import { SUBJECTS, type Criterion } from '@football-filter/shared';
import { useWindowDimensions } from 'react-native';
import { useIsCramped } from '@/components/common';
import { useCriterionWording } from '@/i18n/describeCriterion';
import { LARGE_TEXT } from '@/styles';

/**
 * Where there is room, and no team has more than one value, the values form a column beside the teams. This is its heading:
 * "Wins", or "Wins / Defeats". Otherwise it is `null`, and each value is listed under the teams with its name.
 */
export function useValueColumn(criteria: readonly Criterion[]): string | null {
    const wording = useCriterionWording();
    const { fontScale } = useWindowDimensions();
    const cramped = useIsCramped();
    const byTeam = SUBJECTS.map((team) => criteria.filter(({ subject }) => subject === team));
    if (cramped || fontScale > LARGE_TEXT || byTeam.some(({ length }) => length > 1)) return null;
    return [...new Set(byTeam.flat().map(wording.quantity))].join(' / ');
}
