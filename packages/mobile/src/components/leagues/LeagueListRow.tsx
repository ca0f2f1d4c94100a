import type { ListedLeague } from '@football-filter/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { resyncLeague, selectLeagueDownload, type LeagueDownload } from '@/state/sync';
import { leagueRetryDelay, type RetryState } from '@/state/sync/retryState';
import { space, strong, tabular, useAppTheme } from '@/styles';
import { IconAction, MutedText, Text } from '../common';
import { CardRow, type CardPlace } from './CardRow';

interface LeagueListRowProps extends CardPlace {
    league: ListedLeague;
    country: string;
    onOpen?(leagueId: string): void;
}

function StateMark({ syncState }: Pick<LeagueDownload, 'syncState'>): ReactElement {
    const { colors, tints } = useAppTheme();
    if (syncState === 'downloading') return <ActivityIndicator aria-hidden size="small" color={colors.primary} />;
    const { icon, color } = {
        pending: { icon: 'clock-outline', color: colors.outline },
        ready: { icon: 'check-circle', color: tints.pass.mark },
        failed: { icon: 'alert-circle', color: tints.fail.mark },
    }[syncState];
    return <Icon source={icon} size={20} color={color} />;
}

export const LeagueListRow = memo(function LeagueListRow({
    league,
    country,
    first,
    last,
    onOpen,
}: LeagueListRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const { moment } = useFormats();
    const dispatch = useAppDispatch();
    const { syncState, retryState } = useAppSelector((state) => selectLeagueDownload(state, league.id));

    const explain = (failure: RetryState): string =>
        t('leagues.nextTry', { problem: t(`sync.faults.${failure.fault}`), time: moment(failure.at + leagueRetryDelay(failure)) });
    const state = t(`leagues.states.${syncState}`);
    const problem = syncState === 'failed' && retryState ? explain(retryState) : null;
    const label = [league.name, country, state, problem].filter(Boolean).join(', ');

    const content = (
        <View style={styles.content}>
            <View style={styles.mark}>
                <StateMark syncState={syncState} />
            </View>
            <View style={styles.words}>
                <Text variant="bodyMedium" style={strong}>
                    {league.name}
                </Text>
                <MutedText style={tabular}>{[league.season, state].join(' · ')}</MutedText>
                {problem && <MutedText style={{ color: tints.fail.text }}>{problem}</MutedText>}
            </View>
            {onOpen && !problem && <Icon source="chevron-right" size={20} color={colors.outline} />}
        </View>
    );

    return (
        <CardRow first={first} last={last}>
            {onOpen ? (
                <TouchableRipple role="button" aria-label={label} onPress={() => onOpen(league.id)} style={styles.words}>
                    {content}
                </TouchableRipple>
            ) : (
                <View accessible style={styles.words}>
                    {content}
                </View>
            )}
            {problem && (
                <IconAction
                    icon="refresh"
                    label={t('leagues.retry', { league: league.name, country })}
                    color={colors.primary}
                    onPress={() => void dispatch(resyncLeague(league.id))}
                />
            )}
        </CardRow>
    );
});

const styles = StyleSheet.create({
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        minHeight: 52,
    },
    mark: { width: 20, alignItems: 'center' },
    words: { flex: 1 },
});
