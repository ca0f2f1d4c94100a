import type { TableProof } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { stageName } from '@/components/leagues/stageName';
import { StandingsTable } from '@/components/leagues/StandingsTable';
import type { ProofWords } from './proofWords';

export function tableTitle(t: TFunction, { leagueName, stage, group }: TableProof): string {
    return [leagueName, stage && stageName(t, stage), group && stageName(t, group)].filter(Boolean).join(' · ');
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
