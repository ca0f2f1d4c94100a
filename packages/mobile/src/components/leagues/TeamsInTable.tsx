import { shownStage, type StoredLeague } from '@football-filter/shared';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../common';
import { stageName } from './stageName';
import { TablePanel } from './TablePanel';
import { tablesOfStage } from './tableRows';

/** These teams' rows of the tables that the league's profile opens on. Nothing until one of them has played. */
export function TeamsInTable({ league, teamIds }: { league: StoredLeague; teamIds: readonly string[] }): ReactElement | null {
    const { t } = useTranslation();
    const stage = shownStage(league);
    const tables = useMemo(() => (stage === null ? [] : tablesOfStage(t, league, stage)), [t, league, stage]);
    if (stage === null) return null;

    const { name } = league.stages[stage];
    return (
        <>
            {tables.map(({ title: group, rows }) => {
                const shown = rows
                    .filter(({ teamId }) => teamIds.includes(teamId))
                    .map((row) => ({ ...row, form: undefined, startsSection: undefined }));
                const title = [`${league.name} ${league.league.season}`, name && stageName(t, name), group]
                    .filter(Boolean)
                    .join(' · ');
                return (
                    shown.some(({ played }) => played > 0) && (
                        <Fragment key={group}>
                            <SectionHeading title={title} />
                            <TablePanel label={title} rows={shown} />
                        </Fragment>
                    )
                );
            })}
        </>
    );
}
