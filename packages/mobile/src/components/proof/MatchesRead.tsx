import type { ProofRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormats } from '@/hooks/useFormats';
import { radius, space, strong, tabular, useAppTheme } from '@/styles';
import { GridCell, GridRow, MAX_CELL_SCALE, MutedText, type Column } from '../common';
import { useValueWording } from '../results/useValueWording';
import type { EvidenceProps } from './CriterionEvidence';
import { readsYesNo } from './stripScale';

const SCORE: Column = { width: 64 };
const VALUE: Column = { width: 46, align: 'center' };
const OUTCOMES = ['loss', 'draw', 'win'] as const;

function MatchRead({ row, yesNo }: { row: ProofRow; yesNo: boolean }): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const formats = useFormats();
    const { number } = useValueWording();
    const { goalsFor, goalsAgainst, value, met, endedStreak } = row;
    const capped = { maxFontSizeMultiplier: MAX_CELL_SCALE };

    const score =
        goalsFor === null || goalsAgainst === null
            ? '–'
            : t(`proof.table.${OUTCOMES[Math.sign(goalsFor - goalsAgainst) + 1]}`, { score: `${goalsFor}–${goalsAgainst}` });
    const plain = { fill: undefined, text: colors.onSurfaceVariant };
    const { fill, text } = endedStreak
        ? tints.fail
        : met
          ? { fill: colors.primaryContainer, text: colors.onPrimaryContainer }
          : plain;

    return (
        <GridRow>
            <GridCell>
                <Text variant="bodyMedium">{row.opponent}</Text>
                <MutedText style={styles.detail}>{`${formats.shortDate(row)} · ${row.competition}`}</MutedText>
                {endedStreak && (
                    <Text variant="labelSmall" style={{ color: text }}>
                        {t('proof.table.endedStreak')}
                    </Text>
                )}
            </GridCell>
            <GridCell {...SCORE}>
                <Text {...capped} variant="bodyMedium" style={tabular}>
                    {score}
                </Text>
                <MutedText {...capped} style={styles.detail}>
                    {t(`proof.table.${row.venue}`)}
                </MutedText>
            </GridCell>
            <GridCell {...VALUE}>
                {value === null ? (
                    <MutedText {...capped} style={[styles.detail, styles.centred]}>
                        {t('proof.table.noData')}
                    </MutedText>
                ) : (
                    <View style={[styles.pill, { backgroundColor: fill }]}>
                        <Text {...capped} variant="bodyMedium" style={[styles.centred, tabular, met && strong, { color: text }]}>
                            {yesNo ? t(value ? 'proof.yes' : 'proof.no') : number(value)}
                        </Text>
                    </View>
                )}
            </GridCell>
        </GridRow>
    );
}

/** Every match that the criterion looked at, newest first. */
export function MatchesRead({ criterion, evidence }: EvidenceProps): ReactElement {
    const { t } = useTranslation();
    const { team, rows, skipped, available, value } = evidence;
    const title =
        value === null
            ? t('proof.table.examined')
            : t(skipped > 0 ? 'proof.table.lastWithData' : `proof.table.last.${criterion.venue}`, { count: available });

    return (
        <View>
            <View style={styles.caption}>
                <Text variant="titleSmall">{title}</Text>
                <MutedText>{t('proof.table.orientation', { team })}</MutedText>
            </View>
            <View role="table" aria-label={title}>
                <GridRow>
                    <GridCell heading={t('proof.table.opponent')} />
                    <GridCell {...SCORE} heading={t('proof.table.score')} />
                    <GridCell {...VALUE} heading={t('proof.table.value')} />
                </GridRow>
                {rows.map((row) => (
                    <MatchRead key={row.matchId} row={row} yesNo={readsYesNo(criterion)} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    caption: { paddingBottom: space.s },
    detail: { fontSize: 11, lineHeight: 15 },
    centred: { textAlign: 'center' },
    pill: { alignSelf: 'stretch', paddingVertical: 3, borderRadius: radius.chip },
});
