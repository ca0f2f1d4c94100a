import type { TableProof } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StandingsTable } from '@/components/common';
import type { ProofWords } from './proofWords';

export function tableTitle(_t: TFunction, { leagueName, stage, group }: TableProof): string {
    return [leagueName, stage, group].filter(Boolean).join(' · ');
}

/** The team's row of the league table, with the row that it was compared to. */
export function TableRowsRead({ table, words: { t } }: { table: TableProof; words: ProofWords }): ReactElement {
    const { row, comparedTo } = table;
    const others =
        comparedTo && comparedTo.row.teamId !== row.teamId
            ? [{ ...comparedTo.row, note: t(`proof.standings.${comparedTo.role}`) }]
            : [];
    const rows = [{ ...row, stressed: true }, ...others].sort((a, b) => a.position - b.position);
    return <StandingsTable label={tableTitle(t, table)} rows={rows} />;
}
