import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { MODEST_SCALE, radius, strong, useAppTheme, type Tone } from '@/styles';

export type Outcome = 'win' | 'draw' | 'loss';

const TONES: Record<Outcome, Tone> = { win: 'pass', draw: 'neutral', loss: 'fail' };

export function outcomeOf(goalsFor: number | null, goalsAgainst: number | null): Outcome | null {
    if (goalsFor === null || goalsAgainst === null) return null;
    if (goalsFor === goalsAgainst) return 'draw';
    return goalsFor > goalsAgainst ? 'win' : 'loss';
}

interface OutcomeChipProps {
    /** `null` where the score after 90 minutes is unknown. */
    outcome: Outcome | null;
    size?: number;
    /** Outlined and without colour, for a match that is not counted. */
    faded?: boolean;
}

/** W, D or L in the interface's language. It is one element, since a screen may hold dozens. */
export function OutcomeChip({ outcome, size = 22, faded }: OutcomeChipProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const side = size * Math.min(useWindowDimensions().fontScale, MODEST_SCALE.maxFontSizeMultiplier);
    const { fill, text } = tints[outcome ? TONES[outcome] : 'neutral'];
    const look = faded
        ? { color: colors.onSurfaceVariant, borderColor: colors.outline }
        : { color: text, backgroundColor: fill, borderColor: fill };
    return (
        <Text {...MODEST_SCALE} style={[styles.chip, look, { width: side, fontSize: size * 0.55, lineHeight: size - 2 }]}>
            {outcome ? t(`match.outcomeLetters.${outcome}`) : '–'}
        </Text>
    );
}

const styles = StyleSheet.create({
    chip: { ...strong, textAlign: 'center', borderWidth: 1, borderRadius: radius.chip, overflow: 'hidden' },
});
