import type { ListedLeague } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLeague } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { flagOf } from '@/i18n/countries';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { resyncLeague, selectLeagueDownload } from '@/state/sync';
import { space, useAppTheme, type AppTheme } from '@/styles';
import { Icon, IconAction, MutedText, Tappable, Text } from '../common';
import { openLeague } from '../matches/openPages';
import { cardRowStyle, type CardPlace } from './cardRow';
import { downloadProblem } from './downloadProblem';
import { figuresText, freshnessText } from './freshness';
import { usePin } from './usePin';

interface LeagueListRowProps extends CardPlace {
    league: ListedLeague;
    /** Where no heading above it names its country. */
    withCountry?: boolean;
    /** On the first run, a row only follows its download, and leads nowhere. */
    downloadOnly?: boolean;
}

const MARKS = {
    pending: ({ colors }: AppTheme) => <Icon source="clock-outline" size={20} color={colors.outline} />,
    downloading: ({ colors }: AppTheme) => <ActivityIndicator aria-hidden size={20} color={colors.primary} />,
    ready: ({ tints }: AppTheme) => <Icon source="check-circle" size={20} color={tints.pass.mark} />,
    failed: ({ tints }: AppTheme) => <Icon source="alert-circle" size={20} color={tints.fail.mark} />,
};

export const LeagueListRow = memo(function LeagueListRow(props: LeagueListRowProps): ReactElement {
    const { league, withCountry, downloadOnly } = props;
    const { t } = useTranslation();
    const theme = useAppTheme();
    const formats = useFormats();
    const dispatch = useAppDispatch();
    const { clock } = useServices();
    const download = useAppSelector((state) => selectLeagueDownload(state, league.id));
    const stored = useLeague(league.id);
    const pin = usePin(league);

    const { colors, tints } = theme;
    const country = formats.country(league.countryCode);
    const state = t(`leagues.states.${download.syncState}`);
    const problem = downloadProblem(t, formats, download);
    const details =
        stored && !downloadOnly
            ? `${freshnessText(t, formats, stored, clock())}\n${league.season} · ${figuresText(t, stored)}`
            : `${league.season} · ${state}`;

    const content = (
        <>
            {MARKS[download.syncState](theme)}
            <View style={styles.words}>
                <Text variant="titleSmall">{withCountry ? `${flagOf(league.countryCode)} ${league.name}` : league.name}</Text>
                <MutedText>{details}</MutedText>
                {problem && (
                    <Text variant="bodySmall" color={tints.fail.text}>
                        {problem}
                    </Text>
                )}
            </View>
        </>
    );

    return (
        <View style={cardRowStyle(props, colors)}>
            {downloadOnly ? (
                <View accessible style={styles.content}>
                    {content}
                </View>
            ) : (
                <Tappable
                    role="button"
                    aria-label={[league.name, country, state, problem].filter(Boolean).join(', ')}
                    accessibilityHint={details}
                    onPress={() => openLeague(league.id)}
                    style={styles.content}
                >
                    {content}
                </Tappable>
            )}
            {problem && (
                <IconAction
                    icon="refresh"
                    label={t('leagues.retry', { league: league.name, country })}
                    color={colors.primary}
                    onPress={() => void dispatch(resyncLeague(league.id))}
                />
            )}
            {!downloadOnly && <IconAction {...pin} color={pin.pinned ? colors.primary : colors.outline} />}
        </View>
    );
});

const styles = StyleSheet.create({
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.m, paddingVertical: space.s },
    words: { flex: 1 },
});
