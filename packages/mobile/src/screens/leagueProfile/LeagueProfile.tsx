import { shownStage, type StoredLeague } from '@football-filter/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, Segments } from '@/components/common';
import { nextFixtures } from '@/components/leagues/leagueMatches';
import { UnavailableLeague } from '@/components/leagues/UnavailableLeague';
import { usePin } from '@/components/leagues/usePin';
import { AppHeader } from '@/components/shell/AppHeader';
import { useLeague } from '@/hooks/useFootball';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeague } from '@/state/leagues';
import { LeagueFixtures, LeagueResults } from './LeagueMatches';
import { LeagueOverview } from './LeagueOverview';
import { LeagueStandings } from './LeagueStandings';

const TABS = ['table', 'fixtures', 'results'] as const;
type Tab = (typeof TABS)[number];

function LeagueTabs({ league }: { league: StoredLeague }): ReactElement {
    const { t } = useTranslation();
    const { clock } = useServices();
    const stage = shownStage(league);
    const tabs = stage === null ? TABS.slice(1) : TABS;
    const [chosen, setChosen] = useState<Tab>();
    const firstWithContent = (): Tab => (stage === null && nextFixtures(league, clock(), 1).length === 0 ? 'results' : tabs[0]);
    const tab = tabs.find((name) => name === chosen) ?? firstWithContent();
    return (
        <>
            <Segments<Tab>
                label={league.name}
                value={tab}
                onChange={setChosen}
                options={tabs.map((value) => ({ value, label: t(`leagueProfile.tabs.${value}`) }))}
            />
            {tab === 'table' && stage !== null && <LeagueStandings league={league} openingStage={stage} />}
            {tab === 'fixtures' && <LeagueFixtures league={league} />}
            {tab === 'results' && <LeagueResults league={league} />}
        </>
    );
}

export function LeagueProfile({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const stored = useLeague(id);
    const listed = useAppSelector((state) => selectListedLeague(state, id));
    const name = (stored?.league ?? listed)?.name;
    const pin = usePin({ id, name: name ?? id });
    const actions = useMemo(() => (name ? [pin] : []), [name, pin]);
    return (
        <>
            <AppHeader title={name ?? t('common.tabs.leagues')} actions={actions} />
            <Page>
                {stored ? (
                    <>
                        <LeagueOverview league={stored} />
                        <LeagueTabs league={stored} />
                    </>
                ) : (
                    <UnavailableLeague id={id} />
                )}
            </Page>
        </>
    );
}
