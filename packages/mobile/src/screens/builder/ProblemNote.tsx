import { MAX_CRITERIA, MAX_DAYS_AHEAD, MAX_THRESHOLD, MAX_WINDOW, type ProblemCode } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNote } from '@/components/common';

const LIMITS = { maxCriteria: MAX_CRITERIA, maxDays: MAX_DAYS_AHEAD, maxValue: MAX_THRESHOLD, maxWindow: MAX_WINDOW };

export function ProblemNote({ problem, window }: { problem: ProblemCode; window?: number }): ReactElement {
    const { t } = useTranslation();
    return <InlineNote tone="fail" message={t(`builder.problems.${problem}`, { ...LIMITS, window })} />;
}
