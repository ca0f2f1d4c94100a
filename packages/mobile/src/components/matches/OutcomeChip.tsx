import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View, type TextStyle } from 'react-native';
import { MODEST_SCALE, radius, strong, useAppTheme, type Tone } from '@/styles';
import { fillColor, lineColor, textColor } from '../common';
import type { Form, TeamOutcome } from './outcomes';

const TONES: Record<TeamOutcome, Tone> = { win: 'pass', draw: 'neutral', loss: 'fail' };
const SIZE = 22;

const shapes = new Map<string, TextStyle>();

/** As a style sheet, a shape is worked out once and not for each of a table's hundred chips. */
function shapeOf(size: number, scale: number): TextStyle {
    const key = `${size} ${scale}`;
    if (!shapes.has(key)) {
        const shape = {
            width: size * scale,
            fontSize: 4 + size * 0.37,
            lineHeight: size - 2,
            borderRadius: Math.min(radius.chip, size / 4),
        };
        shapes.set(key, StyleSheet.create({ shape }).shape);
    }
    return shapes.get(key)!;
}

interface ChipLook {
    size?: number;
    /** Outlined and without colour, for a match that is not counted. */
    faded?: boolean;
}

/** Draws chips that are one element each. An outcome is `null` where the score after 90 minutes is unknown. */
function useChips({ size = SIZE, faded }: ChipLook): (outcome: TeamOutcome | null, key?: number) => ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const shape = shapeOf(size, Math.min(useWindowDimensions().fontScale, MODEST_SCALE.maxFontSizeMultiplier));
    return function drawChip(outcome, key) {
        const { fill, text } = tints[outcome ? TONES[outcome] : 'neutral'];
        const look = faded
            ? [textColor(colors.onSurfaceVariant), lineColor(colors.outlineVariant)]
            : [textColor(text), fillColor(fill), lineColor(fill)];
        return (
            <Text key={key} {...MODEST_SCALE} style={[styles.chip, shape, look]}>
                {outcome ? t(`match.outcomeLetters.${outcome}`) : '–'}
            </Text>
        );
    };
}

/** W, D or L in the interface's language. */
export function OutcomeChip({ outcome, ...look }: ChipLook & { outcome: TeamOutcome | null }): ReactElement {
    return useChips(look)(outcome);
}

/** A team's form. Whatever holds it speaks it, through `spokenForm`. */
export function FormChips({ form, size }: Pick<ChipLook, 'size'> & { form: Form }): ReactElement {
    return (
        <View aria-hidden style={styles.form}>
            {form.map(useChips({ size }))}
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { ...strong, textAlign: 'center', borderWidth: 1, overflow: 'hidden' },
    form: { flexDirection: 'row', gap: 2 },
});
