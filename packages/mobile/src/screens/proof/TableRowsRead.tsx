import type { TableProof } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandingsTable } from '@/components/common';
import { Captioned } from './Captioned';

/** The team's row of the league table, with the row that it was compared to. */
export function TableRowsRead({ table }: { table: TableProof }): ReactElement {
    const { t } = useTranslation();
    const { leagueName, stage, teamCount, row, comparedTo } = table;
    const title = stage ? `${leagueName} · ${stage}` : leagueName;
    const others =
        comparedTo && comparedTo.row.teamId !== row.teamId
            ? [{ ...comparedTo.row, note: t(`proof.standings.${comparedTo.role}`) }]
            : [];

    return (
        <Captioned title={title} detail={t('proof.standings.size', { count: teamCount })}>
            <StandingsTable label={title} rows={[{ ...row, stressed: true }, ...others].sort((a, b) => a.position - b.position)} />
        </Captioned>
    );
}
