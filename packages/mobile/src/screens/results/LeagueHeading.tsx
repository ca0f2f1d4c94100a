import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fillColor, Icon, lineColor, MutedText, Tappable, Text } from '@/components/common';
import type { RowContext } from '@/components/runs/FixtureRow';
import { flagOf } from '@/i18n/countries';
import { space, tabular, TOUCH_TARGET } from '@/styles';
import type { LeagueItem } from './arrangement';

interface LeagueHeadingProps {
    item: LeagueItem;
    context: RowContext;
    onToggle(leagueId: string): void;
}

/** A tap folds the league's matches away, or brings them back. */
export function LeagueHeading({ item: { match, count, folded }, context, onToggle }: LeagueHeadingProps): ReactElement {
    const { t, formats, theme, layout } = context;
    const { colors, tints } = theme;
    const { leagueId, leagueName, countryCode } = match;
    const country = formats.country(countryCode);
    return (
        <Tappable
            role="button"
            aria-expanded={!folded}
            aria-label={`${leagueName}, ${country}, ${t('results.fixtures', { count, total: formats.number(count) })}`}
            onPress={() => onToggle(leagueId)}
            style={[styles.heading, fillColor(tints.neutral.fill), lineColor(colors.outlineVariant)]}
        >
            <Text variant="titleSmall" numberOfLines={layout.large ? undefined : 2} style={styles.name}>
                {`${flagOf(countryCode)}  ${leagueName}`}
                <MutedText>{`  ${country}`}</MutedText>
            </Text>
            <MutedText style={tabular}>{count}</MutedText>
            <Icon source={folded ? 'chevron-down' : 'chevron-up'} size={20} color={colors.onSurfaceVariant} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: TOUCH_TARGET,
        paddingLeft: space.page,
        paddingRight: space.m,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    name: { flex: 1 },
});
