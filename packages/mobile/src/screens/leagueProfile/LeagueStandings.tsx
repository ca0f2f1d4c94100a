import { seasonStages, type StoredLeague } from '@football-filter/shared';
import { Fragment, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, MutedText, SectionHeading } from '@/components/common';
import { stageName } from '@/components/leagues/stageName';
import { TablePanel } from '@/components/leagues/TablePanel';
import { tablesOfStage } from '@/components/leagues/tableRows';

/** As many as a phone's screen shows. The others are built after the first paint. */
const FIRST_ROWS = 9;

export function LeagueStandings({ league, openingStage }: { league: StoredLeague; openingStage: number }): ReactElement {
    const { t } = useTranslation();
    // A sync may move a stage's position, but not its name.
    const [chosenName, setChosenName] = useState<string | null>();
    const { stages, stage, tables } = useMemo(() => {
        const ofSeason = seasonStages(league);
        const shown = ofSeason.find((at) => league.stages[at].name === chosenName) ?? openingStage;
        return { stages: ofSeason, stage: shown, tables: tablesOfStage(t, league, shown) };
    }, [t, league, chosenName, openingStage]);
    const painted = useDeferredValue(true, false);
    const nameOf = (at: number): string => stageName(t, league.stages[at].name ?? t('leagueProfile.tabs.table'));

    return (
        <>
            {stages.length > 1 ? (
                <ChipRow label={t('leagueProfile.stage')}>
                    {stages.map((at) => (
                        <Chip
                            key={at}
                            label={nameOf(at)}
                            selected={at === stage}
                            onPress={() => setChosenName(league.stages[at].name)}
                        />
                    ))}
                </ChipRow>
            ) : (
                league.stages[stage].name && <SectionHeading title={nameOf(stage)} />
            )}
            {tables.slice(0, painted ? Infinity : 2).map(({ title, published, rows }, at) => (
                <Fragment key={title}>
                    {title && <SectionHeading title={title} />}
                    <TablePanel label={title ?? nameOf(stage)} rows={painted ? rows : rows.slice(0, FIRST_ROWS)} />
                    {published !== tables[at + 1]?.published && (
                        <MutedText>{t(published ? 'leagueProfile.published' : 'leagueProfile.computed')}</MutedText>
                    )}
                </Fragment>
            ))}
        </>
    );
}
