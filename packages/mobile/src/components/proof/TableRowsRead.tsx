import type { TableProof, TableRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, strong, tabular } from '@/styles';
import { GridCell, GridRow, MAX_CELL_SCALE, MutedText, type Column } from '../common';
import { useValueWording } from '../results/useValueWording';

const POSITION: Column = { width: 28 };
const FIGURE: Column = { width: 34, align: 'flex-end' };
const FIGURES = ['played', 'goalDiff', 'points'] as const;

/** The team's row of the league table, with the row that it was compared to. */
export function TableRowsRead({ table }: { table: TableProof }): ReactElement {
    const { t } = useTranslation();
    const { number } = useValueWording();
    const { leagueName, stage, teamCount, row: own, comparedTo } = table;
    const title = stage ? `${leagueName} · ${stage}` : leagueName;
    const other = comparedTo?.row.teamId === own.teamId ? null : comparedTo;
    const rows = other ? [own, other.row].sort((a, b) => a.position - b.position) : [own];

    const figure = (row: TableRow, value: number): ReactElement => (
        <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_CELL_SCALE} style={[tabular, row === own && strong]}>
            {number(value)}
        </Text>
    );

    return (
        <View>
            <View style={styles.caption}>
                <Text variant="titleSmall">{title}</Text>
                <MutedText>{t('proof.standings.size', { count: teamCount })}</MutedText>
            </View>
            <View role="table" aria-label={title}>
                <GridRow>
                    <GridCell {...POSITION} heading={t('proof.standings.position')} />
                    <GridCell heading={t('proof.standings.team')} />
                    {FIGURES.map((field) => (
                        <GridCell key={field} {...FIGURE} heading={t(`proof.standings.${field}`)} />
                    ))}
                </GridRow>
                {rows.map((row) => (
                    <GridRow key={row.teamId}>
                        <GridCell {...POSITION}>{figure(row, row.position)}</GridCell>
                        <GridCell>
                            <Text variant="bodyMedium" style={row === own && strong}>
                                {row.team}
                            </Text>
                            {row === other?.row && <MutedText>{t(`proof.standings.${other.role}`)}</MutedText>}
                        </GridCell>
                        {FIGURES.map((field) => (
                            <GridCell key={field} {...FIGURE}>
                                {figure(row, row[field])}
                            </GridCell>
                        ))}
                    </GridRow>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    caption: { paddingBottom: space.s },
});
