import type { ProofRow } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MutedText, Text } from '@/components/common';
import { MODEST_SCALE, space, strong, tabular, useAppTheme } from '@/styles';
import { unresolvedWarning } from './explanations';
import { MatchStrip } from './MatchStrip';
import type { PartProps, ProofWords } from './proofWords';
import { hasStrip } from './stripRules';
import { TableStrip } from './TableStrip';

/** In characters: "10.40" leaves room for its threshold beside it, and "60.11%" does not. */
const MOST_AT_FULL_SIZE = 5;

interface ValueAgainstThresholdProps {
    value: string;
    /** Whether `value` is a reason in place of a number. */
    isMissing: boolean;
    /** `null` for a team's value that is only compared once it is joined with the other's. */
    passed: boolean | null;
    needs: string;
    words: ProofWords;
}

export function ValueAgainstThreshold({ value, isMissing, passed, needs, words: { t } }: ValueAgainstThresholdProps): ReactElement {
    const { colors, tints } = useAppTheme();
    const color = passed === null ? colors.onSurface : tints[passed ? 'pass' : 'fail'].text;
    return (
        <View style={styles.figure}>
            <Text
                color={color}
                {...MODEST_SCALE}
                style={isMissing ? styles.reason : [styles.value, value.length > MOST_AT_FULL_SIZE && styles.long]}
            >
                {value}
            </Text>
            {passed !== null && (
                <MutedText style={styles.needs}>
                    <Text color={color} style={styles.verdict}>
                        {t(passed ? 'proof.pass' : 'proof.fail')}
                    </Text>
                    {`\n${needs}`}
                </MutedText>
            )}
        </View>
    );
}

interface PartSummaryProps extends PartProps {
    stripWidth: number;
    alongside: readonly ProofRow[];
    /** Whether the strip goes under the value, as it does where two teams stand side by side. */
    upright: boolean;
}

/** Whose value it is, the value against the threshold, and the matches behind it at a glance. */
export function PartSummary({ stripWidth, alongside, upright, ...props }: PartSummaryProps): ReactElement {
    const { criterion, part, words } = props;
    const { t, values } = words;
    const { tints } = useAppTheme();
    const warning = unresolvedWarning(props);
    const name = part.subject === 'headToHead' ? t('proof.meetingsOf', { team: part.name }) : part.name;

    return (
        <View style={upright ? { width: stripWidth } : styles.wide}>
            <View style={upright ? styles.upright : styles.across}>
                <View style={!upright && styles.rest}>
                    {name !== '' && <MutedText numberOfLines={2}>{name}</MutedText>}
                    <ValueAgainstThreshold
                        value={values.part(criterion, part)}
                        isMissing={part.value === null}
                        passed={part.passed}
                        needs={values.needs(criterion)}
                        words={words}
                    />
                </View>
                {part.table && <TableStrip table={part.table} words={words} width={stripWidth} />}
                {hasStrip(part) && <MatchStrip {...props} width={stripWidth} alongside={alongside} />}
            </View>
            {warning && (
                <Text color={tints.warning.text} style={styles.warning}>
                    {warning}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    wide: { width: '100%' },
    upright: { gap: space.xs },
    across: { flexDirection: 'row', alignItems: 'center', gap: space.m },
    rest: { flex: 1 },
    figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    value: { ...strong, ...tabular, fontSize: 24, lineHeight: 30 },
    long: { fontSize: 20 },
    reason: { ...strong, flexShrink: 1, fontSize: 13, lineHeight: 18 },
    needs: { fontSize: 11, lineHeight: 13 },
    verdict: { ...strong, fontSize: 11, lineHeight: 13 },
    warning: { fontSize: 11, lineHeight: 15, paddingTop: space.xs },
});
