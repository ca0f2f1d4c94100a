import { joinsTwoTeams, type Criterion, type CriterionVerdict, type MatchSummary, type PartSubject } from '@football-filter/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCriterionWording } from '@/hooks/useCriterionWording';
import type { FrozenRun } from './useFrozenRun';
import { useValueWording } from './useValueWording';

/** A value in a column: on a team's line, or between the two where it belongs to neither. */
export interface RowCell {
    position: number;
    line: 'home' | 'away' | 'between';
    text: string;
    /** The team that did not pass, where one is enough. */
    faded: boolean;
}

export interface RowValue {
    position: number;
    /** "Home · Wins", "2/5" and, where it failed, "needs ≥ 3". */
    label: string;
    text: string;
    shortfall?: string;
    cells: RowCell[];
}

export interface RowReading {
    passed: boolean;
    /** Every value of a match, or those that a miss failed. */
    values: RowValue[];
    /** About past matches that have no result yet. */
    warning: string | null;
    /** The values and the warning, for screen readers. */
    spoken: string;
}

/** Works the verdict out, so it is called only for a row that comes on screen. */
export type RowReader = (match: MatchSummary) => RowReading | null;

const lineOf = (subject: PartSubject): RowCell['line'] => (subject === 'home' || subject === 'away' ? subject : 'between');

function onceForEach(read: RowReader): RowReader {
    const readings = new WeakMap<MatchSummary, RowReading | null>();
    return (match) => {
        if (!readings.has(match)) readings.set(match, read(match));
        return readings.get(match) ?? null;
    };
}

/** Words the rows of a run. What they have in common is worded once for the whole list. */
export function useRowReader({ filter: { criteria }, index, at }: FrozenRun): RowReader {
    const { t } = useTranslation();
    const wording = useCriterionWording();
    const valueWording = useValueWording();

    return useMemo(() => {
        // Two criteria that differ only in their matches are told apart by their numbers.
        const labels = criteria
            .map((criterion) => wording.label(criterion))
            .map((label, position, all) => (all.indexOf(label) === all.lastIndexOf(label) ? label : `${position + 1}. ${label}`));

        function valueOf(criterion: Criterion, verdict: CriterionVerdict, position: number): RowValue {
            const text = valueWording.value(criterion, verdict);
            const cells: RowCell[] = joinsTwoTeams(criterion.subject)
                ? [{ position, line: 'between', text, faded: false }]
                : verdict.parts.map((part) => ({
                      position,
                      line: lineOf(part.subject),
                      text: part.value === null ? '–' : valueWording.part(criterion, part),
                      faded: !part.passed,
                  }));
            const shortfall = verdict.passed || verdict.value === null ? undefined : valueWording.needs(criterion);
            return { position, label: labels[position], text, shortfall, cells };
        }

        function read(match: MatchSummary): RowReading | null {
            const verdict = index.verdict(criteria, match.id, at, match.leagueId);
            if (!verdict) return null;
            const { passed, unresolved } = verdict;
            const values = verdict.criteria.flatMap((each, position) =>
                each.passed === passed ? valueOf(criteria[position], each, position) : []
            );
            const warning = unresolved > 0 ? t('results.unresolved', { count: unresolved }) : null;
            const said = values.map(({ label, text, shortfall = '' }) => `${label} ${text} ${shortfall}`.trim());
            return { passed, values, warning, spoken: [...said, warning].filter(Boolean).join(', ') };
        }

        return onceForEach(read);
    }, [at, criteria, index, t, valueWording, wording]);
}
