import { SUBJECTS, type MatchSummary, type Subject } from '@football-filter/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrozenRun } from '@/components/runs/useFrozenRun';
import { useValueWording } from '@/components/runs/useValueWording';
import { useCriterionWording } from '@/i18n/describeCriterion';

export interface RowValue {
    team: Subject;
    /** "Wins", "2/5" and, where it failed, "needs ≥ 3". */
    quantity: string;
    value: string;
    shortfall?: string;
}

export interface RowVerdict {
    passed: boolean;
    /** All the values of a match, or those that a miss failed. */
    values: RowValue[];
    /** One for each team with newer matches that have no result yet. */
    warnings: string[];
    /** The values and warnings, for screen readers. */
    spoken: string;
}

export interface RowReader {
    /** "Home" and "Away". */
    sides: Record<Subject, string>;
    /** Works the verdict out, so it waits until the row comes on screen. */
    read(match: MatchSummary): RowVerdict | null;
}

/** Words the rows of a run. What they have in common is worded once for the whole list. */
export function useRowReader({ filter: { criteria }, index, at }: FrozenRun): RowReader {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const valueWording = useValueWording();

    return useMemo(() => {
        const sides = { home: t('criteria.sides.home'), away: t('criteria.sides.away') };
        const labels = criteria.map(wording.label);
        // Two criteria that differ only in their matches are told apart by their numbers.
        const quantities = criteria.map((criterion, position) => {
            const isUnique = labels.filter((label) => label === labels[position]).length === 1;
            return isUnique ? wording.quantity(criterion) : `${position + 1}. ${wording.quantity(criterion)}`;
        });

        function read(match: MatchSummary): RowVerdict | null {
            const verdict = index.verdict(criteria, match.id, at);
            if (!verdict) return null;
            const { passed, unresolved } = verdict;
            const values = criteria.flatMap((criterion, position): RowValue[] => {
                const result = verdict.criteria[position];
                if (result.passed !== passed) return [];
                const [value, shortfall] = [valueWording.value(criterion, result), valueWording.shortfall(criterion, result)];
                return [{ team: criterion.subject, quantity: quantities[position], value, shortfall }];
            });
            const warnings = SUBJECTS.filter((team) => unresolved[team] > 0).map((team) =>
                t('results.unresolved', { team: match[team], count: unresolved[team] })
            );
            const said = values.map(({ team, quantity, value, shortfall = '' }) =>
                `${sides[team]} · ${quantity} ${value} ${shortfall}`.trim()
            );
            return { passed, values, warnings, spoken: [...said, ...warnings].join(', ') };
        }

        return { sides, read };
    }, [at, criteria, index, t, valueWording, wording]);
}
