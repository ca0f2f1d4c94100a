import { findMeasure, type Criterion, type PartProof } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useValueWording, type ValueWording } from '@/components/runs/useValueWording';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import { useFormats } from '@/hooks/useFormats';
import type { CriterionWording } from '@/i18n/describeCriterion';
import type { Formats } from '@/i18n/formats';

/** All that words a proof. It is made once for the screen and handed down. */
export interface ProofWords {
    t: TFunction;
    formats: Formats;
    wording: CriterionWording;
    values: ValueWording;
}

/** What one team, the meetings, the referee or the league gave a criterion. */
export interface PartProps {
    criterion: Criterion;
    part: PartProof;
    words: ProofWords;
}

export function useProofWords(): ProofWords {
    const { t } = useTranslation();
    const formats = useFormats();
    const wording = useCriterionWording();
    const values = useValueWording();
    return useMemo(() => ({ t, formats, wording, values }), [t, formats, wording, values]);
}

/** One match's amount: "9", or with two decimals throughout for expected goals, or "62.5%". */
export function matchValueText({ measureKey }: Criterion, { formats }: ProofWords, value: number): string {
    const measure = findMeasure(measureKey);
    if (measure?.kind === 'perMatch' && measure.percent) return formats.percent(value);
    return measure?.whole ? formats.number(value) : formats.average(value);
}

/** A referee's and a league's matches belong to neither team, so they are shown with both teams' names. */
export const isOfATeam = ({ subject }: PartProof): boolean => subject !== 'referee' && subject !== 'league';
