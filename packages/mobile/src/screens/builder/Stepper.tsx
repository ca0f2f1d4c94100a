import { parseTypedNumber } from '@football-filter/shared';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, useWindowDimensions, View, type KeyboardTypeOptions } from 'react-native';
import { IconAction, InputFrame, Text, textColor } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { stepFrom, type Steps } from '@/state/builder/steps';
import { noFocusBox, strong, tabular, TOUCH_TARGET, useAppTheme } from '@/styles';

interface StepperProps extends Steps {
    label: string;
    value: number;
    /** Stands after the number, and may be typed with it. */
    unit?: string;
    invalid: boolean;
    /** Gets `NaN` for text that is no number. */
    onChange(value: number): void;
    onLeave?(): void;
}

const UNIT_WIDTH = 18;

/** The number pads of iOS have no minus. */
function keypadFor({ least, whole }: Steps): KeyboardTypeOptions {
    if (least < 0) return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
    return whole ? 'number-pad' : 'decimal-pad';
}

/** A number to step or to type. It never corrects what is typed: judging that is for validation. */
export const Stepper = memo(function Stepper(props: StepperProps): ReactElement {
    const { label, value, unit, invalid, onChange, onLeave, ...steps } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const decimalSign = useFormats().number(0.5).charAt(1);
    const [focused, setFocused] = useState(false);
    // "2," and "-" stay on screen for as long as the value is what they mean.
    const [typed, setTyped] = useState<string>();

    const read = (text: string): number => parseTypedNumber(unit ? text.replace(unit, '') : text);
    const written = Number.isNaN(value) ? '' : String(value).replace('.', decimalSign);
    const color = invalid ? colors.error : colors.onSurface;

    const type = (text: string): void => {
        setTyped(text);
        onChange(read(text));
    };
    const leave = (): void => {
        setFocused(false);
        onLeave?.();
    };

    return (
        <View style={styles.stepper}>
            <InputFrame focused={focused} invalid={invalid} />
            <IconAction
                icon="minus"
                label={t('builder.decrease', { label })}
                disabled={value <= steps.least}
                onPress={() => onChange(stepFrom(value, -1, steps))}
            />
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                value={typed !== undefined && Object.is(read(typed), value) ? typed : written}
                onChangeText={type}
                onFocus={() => setFocused(true)}
                onBlur={leave}
                keyboardType={keypadFor(steps)}
                enterKeyHint="done"
                autoCorrect={false}
                selectTextOnFocus
                style={[styles.input, !!unit && styles.beforeUnit, textColor(color), { width: TOUCH_TARGET * fontScale }]}
            />
            {unit && (
                <Text aria-hidden color={color} style={styles.unit}>
                    {unit}
                </Text>
            )}
            <IconAction
                icon="plus"
                label={t('builder.increase', { label })}
                disabled={value >= steps.most}
                onPress={() => onChange(stepFrom(value, 1, steps))}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
    input: {
        ...strong,
        ...tabular,
        ...noFocusBox,
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        padding: 0,
        fontSize: 17,
        textAlign: 'center',
    },
    // The unit takes its room from the number's box, so that the stepper is no wider for it.
    beforeUnit: { textAlign: 'right', marginLeft: -UNIT_WIDTH / 2 },
    unit: { ...strong, flexGrow: 1, fontSize: 15, paddingLeft: 1, marginRight: -UNIT_WIDTH / 2 },
});
