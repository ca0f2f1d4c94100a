import { HOUR, type Criterion } from '@football-filter/shared';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { dateOf } from '@/i18n/calendarDays';
import type { Formats } from '@/i18n/formats';
import { isPercentage } from '@/i18n/measureUnits';
import { COLUMN_WIDTH, LARGE_TEXT, space, TOUCH_TARGET } from '@/styles';
import { groupCriteria } from './criterionGroups';

/** Of a letter or digit in the clock's small type. */
const LETTER_WIDTH = 6.4;
/** Room for "10.40", and for "66.67%" or "120/380". */
const NARROW_COLUMN = TOUCH_TARGET;
const WIDE_COLUMN = 54;
const WIDEST_COLUMN = 76;
/** With less for the teams, the values go under them. With more, the columns take the rest. */
const LEAST_FOR_TEAMS = 104;
const ENOUGH_FOR_TEAMS = 168;
/** From here on, two named values fit on a line under the teams. */
const ROOM_FOR_PAIRS = 260;

export type ListKind = 'results' | 'misses' | 'played';

export interface ValueColumn {
    /** One criterion's position, or a mirrored pair's. */
    positions: number[];
    width: number;
}

export interface RowLayout {
    /** Whether large text puts the clock above the teams. */
    large: boolean;
    fontScale: number;
    clockWidth: number;
    /** `null` where there is no room beside the teams, so that values are listed under them by name. */
    columns: ValueColumn[] | null;
    valuesPerLine: number;
}

function clockWidthOf(formats: Formats): number {
    const weekdays = Array.from({ length: 7 }, (_, day) => formats.shortDay(dateOf(20 + day)));
    const times = [10 * HOUR, 16 * HOUR, 22 * HOUR].map((time) => formats.time(time));
    return Math.ceil(LETTER_WIDTH * Math.max(...[...weekdays, ...times].map(({ length }) => length))) + space.s;
}

function columnsWithin(room: number, criteria: readonly Criterion[], fontScale: number): ValueColumn[] | null {
    const groups = groupCriteria(criteria);
    const leastWidths = groups.map(([position]) =>
        isPercentage(criteria[position]) || criteria[position].subject === 'league' ? WIDE_COLUMN : NARROW_COLUMN
    );
    const forTeams = room / fontScale - leastWidths.reduce((sum, width) => sum + width, 0);
    if (forTeams < LEAST_FOR_TEAMS) return null;
    const spare = Math.max(0, forTeams - ENOUGH_FOR_TEAMS) / groups.length;
    return groups.map((positions, at) => ({
        positions,
        width: Math.floor(Math.min(WIDEST_COLUMN, leastWidths[at] + spare) * fontScale),
    }));
}

/** How the rows of one list share its width. A list of misses has no columns, since each row fails in its own way. */
export function useRowLayout(criteria: readonly Criterion[], kind: ListKind): RowLayout {
    const formats = useFormats();
    const { width, fontScale: deviceScale } = useWindowDimensions();
    return useMemo(() => {
        const fontScale = Math.max(1, deviceScale);
        const large = fontScale > LARGE_TEXT;
        const clockWidth = clockWidthOf(formats) * fontScale;
        const room = Math.min(width, COLUMN_WIDTH) - space.page - clockWidth - TOUCH_TARGET;
        const listsByName = large || kind === 'misses';
        return {
            large,
            fontScale,
            clockWidth,
            columns: listsByName ? null : columnsWithin(room, criteria, fontScale),
            valuesPerLine: listsByName || room / fontScale < ROOM_FOR_PAIRS ? 1 : 2,
        };
    }, [criteria, deviceScale, formats, kind, width]);
}
