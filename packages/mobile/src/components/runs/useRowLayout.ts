import { HOUR, type Criterion } from '@football-filter/shared';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { dateOf } from '@/i18n/calendarDays';
import type { Formats } from '@/i18n/formats';
import { isPercentage } from '@/i18n/measureUnits';
import { COLUMN_WIDTH, LARGE_TEXT, space, TOUCH_TARGET } from '@/styles';
import { groupCriteria } from './criterionGroups';

/** Of a letter or digit in a row's day, and in its time. */
const DAY_LETTER = 6.4;
const TIME_LETTER = 7.2;
const CLOCK_GAP = 10;
/** Room for "10.40", and for "66.67%" or "120/380". */
const NARROW_COLUMN = TOUCH_TARGET;
const WIDE_COLUMN = 54;
const WIDEST_COLUMN = 76;
/** With less for the teams, the columns go under them. With more, the columns take the rest. */
const LEAST_FOR_TEAMS = 100;
const ENOUGH_FOR_TEAMS = 168;
/** With less, the names are set smaller. */
const USUAL_FOR_TEAMS = 136;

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
    /** `null` where there is no room for them, so that values are listed by name. */
    columns: ValueColumn[] | null;
    /** Whether the columns stand under the teams instead of beside them. */
    columnsBelow: boolean;
    smallNames: boolean;
}

type Columns = Pick<RowLayout, 'columns' | 'columnsBelow' | 'smallNames'>;

const NO_COLUMNS: Columns = { columns: null, columnsBelow: false, smallNames: false };

function clockWidthOf(formats: Formats): number {
    const weekdays = Array.from({ length: 7 }, (_, day) => formats.shortDay(dateOf(20 + day)));
    const times = [10 * HOUR, 16 * HOUR, 22 * HOUR].map((time) => formats.time(time));
    const widths = [...weekdays.map(({ length }) => length * DAY_LETTER), ...times.map(({ length }) => length * TIME_LETTER)];
    return Math.ceil(Math.max(...widths)) + CLOCK_GAP;
}

/** `room` is the width between the page's margin and the stars. */
function fitColumns(criteria: readonly Criterion[], room: number, clockWidth: number, fontScale: number): Columns {
    const groups = groupCriteria(criteria);
    const leastWidths = groups.map(([position]) =>
        isPercentage(criteria[position]) || criteria[position].subject === 'league' ? WIDE_COLUMN : NARROW_COLUMN
    );
    const left = room / fontScale - leastWidths.reduce((sum, width) => sum + width, 0);
    if (left < 0) return NO_COLUMNS;

    const forTeams = left - clockWidth;
    const columnsBelow = forTeams < LEAST_FOR_TEAMS;
    const spare = Math.max(0, columnsBelow ? forTeams : forTeams - ENOUGH_FOR_TEAMS) / groups.length;
    const columns = groups.map((positions, at) => ({
        positions,
        width: Math.floor(Math.min(WIDEST_COLUMN, leastWidths[at] + spare) * fontScale),
    }));
    return { columns, columnsBelow, smallNames: !columnsBelow && forTeams < USUAL_FOR_TEAMS };
}

/** How the rows of one list share its width. A list of misses has no columns, since each row fails in its own way. */
export function useRowLayout(criteria: readonly Criterion[], kind: ListKind): RowLayout {
    const formats = useFormats();
    const { width, fontScale: deviceScale } = useWindowDimensions();
    return useMemo(() => {
        const fontScale = Math.max(1, deviceScale);
        const large = fontScale > LARGE_TEXT;
        const clockWidth = clockWidthOf(formats);
        const room = Math.min(width, COLUMN_WIDTH) - space.page - TOUCH_TARGET;
        const columns = large || kind === 'misses' ? NO_COLUMNS : fitColumns(criteria, room, clockWidth, fontScale);
        return { large, fontScale, clockWidth: clockWidth * fontScale, ...columns };
    }, [criteria, deviceScale, formats, kind, width]);
}
