import { MAX_CRITERIA, MAX_DAYS_AHEAD, MAX_WINDOW, type Problem } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNote } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

const LIMITS = { maxCriteria: MAX_CRITERIA, maxDays: MAX_DAYS_AHEAD, maxWindow: MAX_WINDOW };

export function ProblemNote({ problem: { code, least = 0, most = 0 } }: { problem: Problem }): ReactElement {
    const { t } = useTranslation();
    const { number } = useFormats();
    return (
        <InlineNote tone="fail" message={t(`builder.problems.${code}`, { ...LIMITS, least: number(least), most: number(most) })} />
    );
}
