import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { dateOf } from '@/i18n/calendarDays';
import type { DayCount, ResultsView } from './useResultsView';

/** More than a phone shows at once. The others follow the first paint. */
const FIRST_DAYS = 3;

interface DayChipsProps extends Pick<ResultsView, 'days' | 'day' | 'change'> {
    /** When the filter was run. */
    at: number;
}

const DayChip = memo(function DayChip(
    props: { day: number | null; label: string; count: string; selected: boolean } & Pick<ResultsView, 'change'>
): ReactElement {
    const { day, label, count, selected, change } = props;
    return <Chip label={label} detail={`(${count})`} selected={selected} onPress={() => change({ day })} />;
});

export const DayChips = memo(function DayChips({ days, day: chosen, at, change }: DayChipsProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const painted = useDeferredValue(true, false);
    const today = formats.calendarDay({ kickoff: at, timeKnown: true });
    const total = days.reduce((sum, { count }) => sum + count, 0);

    function nameOf({ day }: DayCount): string {
        if (day === today) return t('results.days.today');
        return day === today + 1 ? t('results.days.tomorrow') : formats.shortDay(dateOf(day));
    }

    const chip = (day: number | null, label: string, count: number): ReactElement => (
        <DayChip key={day} day={day} label={label} count={formats.number(count)} selected={day === chosen} change={change} />
    );
    return (
        <ChipRow label={t('results.days.label')}>
            {chip(null, t('results.days.all'), total)}
            {(painted ? days : days.slice(0, FIRST_DAYS)).map((each) => chip(each.day, nameOf(each), each.count))}
        </ChipRow>
    );
});
