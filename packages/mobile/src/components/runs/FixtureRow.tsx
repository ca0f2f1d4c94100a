import { isInPlay, type MatchSummary } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { flagOf } from '@/i18n/countries';
import type { Formats } from '@/i18n/formats';
import { clockText, shownScore, spokenMatch } from '@/i18n/matchText';
import { radius, regular, space, strong, tabular, TOUCH_TARGET, type AppTheme } from '@/styles';
import { fillColor, lineColor, Tappable, textColor } from '../common';
import { StarToggle } from '../favourites/StarToggle';
import { LINE_HEIGHT, valueColumns, valueLines } from './rowValues';
import type { RowLayout } from './useRowLayout';
import type { RowReader } from './useRowReader';

const SCORE_WIDTH = 20;

/** What all the rows of a list share. It is handed down, so that a row costs few hooks. */
export interface RowContext {
    t: TFunction;
    formats: Formats;
    theme: AppTheme;
    layout: RowLayout;
    read: RowReader;
    /** For a list without day headings, and for one without league headings. */
    withDay: boolean;
    withLeague: boolean;
    withStar: boolean;
    /** The position of the criterion that the list is sorted by. */
    sortedBy?: number;
    open(match: MatchSummary): void;
}

interface FixtureRowProps {
    match: MatchSummary;
    context: RowContext;
    isNew?: boolean;
}

/** The day and kick-off time, then the minute, then how the match ended, all in the same room. */
function clock({ match, context, isNew }: FixtureRowProps, live: MatchSummary): ReactElement {
    const { t, formats, theme, layout, withDay } = context;
    const { colors, tints } = theme;
    const isAhead = live.status === 'scheduled';
    // A fixture that has been moved says so, rather than show its new time under its old day.
    const showsDay = isAhead && (withDay || formats.calendarDay(live) !== formats.calendarDay(match));
    const look = isInPlay(live.status)
        ? [styles.pill, fillColor(tints.live.fill), textColor(tints.live.text)]
        : textColor(isAhead ? colors.onSurface : colors.onSurfaceVariant);
    const height = (layout.large ? 1 : 2) * LINE_HEIGHT * layout.fontScale;
    return (
        <View style={layout.large ? [styles.clockAbove, { height }] : [styles.clock, { width: layout.clockWidth, height }]}>
            {isNew && isAhead && (
                <Text style={[styles.newTag, fillColor(colors.primary), textColor(colors.onPrimary)]}>{t('results.new')}</Text>
            )}
            {showsDay && <Text style={[styles.day, textColor(colors.onSurfaceVariant)]}>{formats.shortDay(live)}</Text>}
            <Text style={[styles.time, look]}>{clockText(t, formats, live)}</Text>
        </View>
    );
}

/** A name keeps to one line or, in large text, always leaves room for its goals. So a kick-off never resizes a row. */
function teams({ theme, layout }: RowContext, live: MatchSummary): ReactElement {
    const ink = textColor(theme.colors.onSurface);
    const score = shownScore(live);
    const goals = [styles.goals, ink, { width: SCORE_WIDTH * layout.fontScale }];
    const names = [live.home, live.away];
    if (layout.large) {
        return (
            <View>
                {names.map((name, side) => (
                    <View key={side} style={styles.line}>
                        <Text style={[styles.name, styles.rest, ink]}>{name}</Text>
                        <Text style={goals}>{score?.[side]}</Text>
                    </View>
                ))}
            </View>
        );
    }
    return (
        <>
            <View style={styles.rest}>
                {names.map((name, side) => (
                    <Text key={side} numberOfLines={1} style={[styles.name, layout.smallNames && styles.smallName, ink]}>
                        {name}
                    </Text>
                ))}
            </View>
            {score && <Text style={[goals, styles.score, fillColor(theme.colors.surfaceVariant)]}>{score.join('\n')}</Text>}
        </>
    );
}

/** A star is slow to mount, so it follows the first paint, in room that is kept for it. */
function RowStar({ match, underLeague }: { match: MatchSummary; underLeague: boolean }): ReactElement {
    const painted = useDeferredValue(true, false);
    return <View style={[styles.star, underLeague && styles.underLeague]}>{painted && <StarToggle match={match} />}</View>;
}

/** A match with every value, or a miss with those that it failed. */
export const FixtureRow = memo(function FixtureRow(props: FixtureRowProps): ReactElement | null {
    const { match, context, isNew } = props;
    const { t, formats, theme, layout, withLeague, withStar, sortedBy } = context;
    const { colors, tints } = theme;
    const live = useLiveMatch(match);
    const reading = context.read(match);
    if (!reading) return null;

    const columns = layout.columns && valueColumns(reading, layout.columns, theme, sortedBy);
    const indent = !layout.large && { marginLeft: layout.clockWidth };
    const label = [spokenMatch(t, formats, live), withLeague && match.leagueName, isNew && t('results.new'), reading.spoken];
    return (
        <View style={[styles.row, fillColor(colors.surface), lineColor(colors.outlineVariant)]}>
            <Tappable
                role="button"
                testID="fixture"
                aria-label={label.filter(Boolean).join(', ')}
                onPress={() => context.open(match)}
                style={[styles.content, !withStar && styles.withoutStar]}
            >
                {withLeague && (
                    <Text numberOfLines={layout.large ? 2 : 1} style={[styles.note, indent, textColor(colors.onSurfaceVariant)]}>
                        {`${flagOf(match.countryCode)} ${match.leagueName}`}
                    </Text>
                )}
                <View style={!layout.large && styles.line}>
                    {clock(props, live)}
                    {teams(context, live)}
                    {!layout.columnsBelow && columns}
                </View>
                {layout.columnsBelow && <View style={styles.below}>{columns}</View>}
                {!columns && <View style={[styles.lines, indent]}>{valueLines(reading, theme, sortedBy)}</View>}
                {reading.warning && <Text style={[styles.note, indent, textColor(tints.warning.text)]}>{reading.warning}</Text>}
            </Tappable>
            {withStar && <RowStar match={live} underLeague={withLeague} />}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
    content: { flex: 1, minHeight: TOUCH_TARGET, paddingVertical: 6, paddingLeft: space.page },
    withoutStar: { paddingRight: space.m },
    line: { flexDirection: 'row' },
    lines: { paddingTop: 2 },
    below: { flexDirection: 'row', justifyContent: 'flex-end', paddingTop: 2 },
    rest: { flex: 1 },
    clock: { alignItems: 'flex-start', justifyContent: 'center', overflow: 'hidden' },
    clockAbove: { flexDirection: 'row', alignItems: 'center', gap: space.s },
    day: { ...regular, ...tabular, fontSize: 11, lineHeight: 13 },
    time: { ...strong, ...tabular, fontSize: 12, lineHeight: 15 },
    pill: { minWidth: 34, borderRadius: radius.chip, paddingVertical: 2, textAlign: 'center', overflow: 'hidden' },
    newTag: { ...strong, fontSize: 9, lineHeight: 12, paddingHorizontal: 4, borderRadius: 4, overflow: 'hidden' },
    name: { ...regular, fontSize: 14, lineHeight: LINE_HEIGHT },
    smallName: { fontSize: 13 },
    score: { marginHorizontal: 2, borderRadius: radius.chip, overflow: 'hidden' },
    goals: { ...strong, ...tabular, fontSize: 14, lineHeight: LINE_HEIGHT, textAlign: 'center' },
    note: { ...regular, fontSize: 11, lineHeight: 16 },
    star: { width: TOUCH_TARGET, paddingTop: 4 },
    underLeague: { paddingTop: 20 },
});
