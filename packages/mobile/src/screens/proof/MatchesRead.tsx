import type { FootballIndex, ProofRow } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GridCell, GridRow, MAX_CELL_SCALE, MutedText, Text, type Column } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { radius, strong, tabular, useAppTheme } from '@/styles';
import { Captioned } from './Captioned';
import type { EvidenceProps } from './CriterionEvidence';
import { figuresBehind } from './figuresBehind';
import { readsYesNo } from './stripScale';

const SCORE: Column = { width: 64 };
const VALUE: Column = { width: 46, align: 'center' };
const CAPPED = { maxFontSizeMultiplier: MAX_CELL_SCALE };
const OUTCOMES = ['loss', 'draw', 'win'] as const;

/** "W 2–1". */
function scoreText(t: TFunction, { goalsFor, goalsAgainst }: ProofRow): string {
    if (goalsFor === null || goalsAgainst === null) return '–';
    return t(`proof.table.${OUTCOMES[Math.sign(goalsFor - goalsAgainst) + 1]}`, { score: `${goalsFor}–${goalsAgainst}` });
}

/** Filled where the match counts towards the threshold, and red where it ended a streak. */
function ValuePill({ row: { met, endedStreak }, text }: { row: ProofRow; text: string }): ReactElement {
    const { colors, tints } = useAppTheme();
    return (
        <Text
            {...CAPPED}
            variant="bodyMedium"
            style={[
                styles.pill,
                { color: colors.onSurfaceVariant },
                met && [strong, { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }],
                endedStreak && { backgroundColor: tints.fail.fill, color: tints.fail.text },
            ]}
        >
            {text}
        </Text>
    );
}

/** Every match that the criterion looked at, newest first. */
export function MatchesRead({ criterion, evidence, index }: EvidenceProps & { index: FootballIndex }): ReactElement {
    const { t } = useTranslation();
    const { tints } = useAppTheme();
    const { number, shortDate } = useFormats();
    const { team, rows, skipped, available, value } = evidence;
    const title =
        value === null
            ? t('proof.table.examined')
            : t(skipped > 0 ? 'proof.table.lastWithData' : `proof.table.last.${criterion.venue}`, { count: available });
    const valueText = (read: number): string => (readsYesNo(criterion) ? t(read ? 'proof.yes' : 'proof.no') : number(read));

    function renderRow(row: ProofRow): ReactElement {
        const figures = figuresBehind(t, index, criterion.measureKey, row);
        return (
            <GridRow key={row.matchId}>
                <GridCell>
                    <Text variant="bodyMedium">{row.opponent}</Text>
                    <MutedText style={styles.detail}>{`${shortDate(row)} · ${row.competition}`}</MutedText>
                    {figures !== '' && <Text variant="labelSmall">{figures}</Text>}
                    {row.endedStreak && (
                        <Text variant="labelSmall" style={{ color: tints.fail.text }}>
                            {t('proof.table.endedStreak')}
                        </Text>
                    )}
                </GridCell>
                <GridCell {...SCORE}>
                    <Text {...CAPPED} variant="bodyMedium" style={tabular}>
                        {scoreText(t, row)}
                    </Text>
                    <MutedText {...CAPPED} style={styles.detail}>
                        {t(`proof.table.${row.venue}`)}
                    </MutedText>
                </GridCell>
                <GridCell {...VALUE}>
                    {row.value === null ? (
                        <MutedText {...CAPPED} style={[styles.detail, styles.centred]}>
                            {t('proof.table.noData')}
                        </MutedText>
                    ) : (
                        <ValuePill row={row} text={valueText(row.value)} />
                    )}
                </GridCell>
            </GridRow>
        );
    }

    return (
        <Captioned title={title} detail={t('proof.table.orientation', { team })}>
            <View role="table" aria-label={title}>
                <GridRow>
                    <GridCell heading={t('proof.table.opponent')} />
                    <GridCell {...SCORE} heading={t('proof.table.score')} />
                    <GridCell {...VALUE} heading={t('proof.table.value')} />
                </GridRow>
                {rows.map(renderRow)}
            </View>
        </Captioned>
    );
}

const styles = StyleSheet.create({
    detail: { fontSize: 11, lineHeight: 15 },
    centred: { textAlign: 'center' },
    pill: {
        ...tabular,
        alignSelf: 'stretch',
        paddingVertical: 3,
        borderRadius: radius.chip,
        textAlign: 'center',
        overflow: 'hidden',
    },
});
