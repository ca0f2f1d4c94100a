import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyNotice, MutedText, Page, ScreenTitle } from '@/components/common';
import { useLeague } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeagues } from '@/state/sync';
import { LeagueAverages } from './LeagueAverages';
import { LeagueMatches } from './LeagueMatches';
import { LeagueStandings } from './LeagueStandings';

const FIRST_ROWS = 10;

export function LeagueProfile({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const stored = useLeague(id);
    const listed = useAppSelector(selectListedLeagues).find((league) => league.id === id);
    // What starts below the screen's edge is built after the first paint.
    const whole = useDeferredValue(true, false);
    return (
        <Page>
            <ScreenTitle title={(stored?.league ?? listed)?.name ?? t('common.tabs.leagues')} />
            {stored ? (
                <>
                    <MutedText variant="bodyMedium">
                        {[formats.country(stored.league.countryCode), stored.league.season].join(' · ')}
                    </MutedText>
                    <LeagueAverages league={stored} />
                    <ActionButton
                        mode="tonal"
                        icon="podium"
                        label={t('leagueProfile.leaders')}
                        onPress={() => router.dismissTo({ pathname: '/leaders', params: { league: id } })}
                    />
                    {stored.league.kind === 'league' && (
                        <LeagueStandings league={stored} mostRows={whole ? Infinity : FIRST_ROWS} />
                    )}
                    {whole && <LeagueMatches league={stored} />}
                </>
            ) : (
                <EmptyNotice
                    icon="cloud-download-outline"
                    title={t(listed ? 'leagueProfile.notDownloaded' : 'leagues.notFound.title')}
                    action={{ label: t('leagueProfile.toLeagues'), onPress: () => router.dismissTo('/competitions') }}
                />
            )}
        </Page>
    );
}
