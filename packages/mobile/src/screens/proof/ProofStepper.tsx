import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fillColor, Icon, lineColor, MutedText, Tappable, Text } from '@/components/common';
import { centredColumn, LARGE_TEXT, MODEST_SCALE, space, tabular, useAppTheme } from '@/styles';
import type { ProofWords } from './proofWords';

export const STEPPER_HEIGHT = 48;

interface ProofStepperProps {
    order: readonly string[];
    place: number;
    words: ProofWords;
    onStep(matchId: string): void;
}

/** Leads through the fixtures of the list that the proof was opened from, in that list's order. */
export function ProofStepper({ order, place, words: { t, formats }, onStep }: ProofStepperProps): ReactElement {
    const { colors } = useAppTheme();
    const hasRoomForWords = useWindowDimensions().fontScale <= LARGE_TEXT;
    const { bottom } = useSafeAreaInsets();

    function step(direction: 'previous' | 'next'): ReactElement {
        const isNext = direction === 'next';
        const target: string | undefined = order[place + (isNext ? 1 : -1)];
        const color = target ? colors.primary : colors.onSurfaceDisabled;
        return (
            <Tappable
                role="button"
                aria-label={t(`proof.step.${direction}Fixture`)}
                disabled={!target}
                onPress={() => target && onStep(target)}
                style={[styles.step, isNext && styles.reversed]}
            >
                <Icon source={isNext ? 'chevron-right' : 'chevron-left'} size={24} color={color} />
                {hasRoomForWords && (
                    <Text variant="labelLarge" color={color} style={styles.label}>
                        {t(`proof.step.${direction}`)}
                    </Text>
                )}
            </Tappable>
        );
    }

    const [previous, next] = [step('previous'), step('next')];
    return (
        <View style={[styles.bar, fillColor(colors.surface), lineColor(colors.outlineVariant), { paddingBottom: bottom }]}>
            <View style={styles.steps}>
                {previous}
                <MutedText role="status" {...MODEST_SCALE} style={tabular}>
                    {t('proof.step.place', { place: formats.number(place + 1), total: formats.number(order.length) })}
                </MutedText>
                {next}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    steps: { ...centredColumn, flexDirection: 'row', alignItems: 'center' },
    step: { flex: 1, flexDirection: 'row', alignItems: 'center', height: STEPPER_HEIGHT, paddingHorizontal: space.s },
    reversed: { flexDirection: 'row-reverse' },
    label: { flexShrink: 1 },
});
