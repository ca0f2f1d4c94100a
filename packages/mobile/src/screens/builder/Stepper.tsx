import { parseTypedNumber } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, useWindowDimensions, View, type KeyboardTypeOptions } from 'react-native';
import { IconAction, InputFrame } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { stepFrom, type Steps } from '@/state/builder/steps';
import { noFocusBox, strong, tabular, TOUCH_TARGET, useAppTheme } from '@/styles';

export interface StepperProps {
    label: string;
    /** Text is shown as it is; a number, with the language's decimal sign. */
    value: string | number;
    steps: Steps;
    /** Whether only whole numbers make sense, which gives a keypad without a decimal sign. */
    whole?: boolean;
    invalid: boolean;
    onChange(text: string): void;
}

/** The number pads of iOS have no minus. */
function keypadFor({ least }: Steps, whole?: boolean): KeyboardTypeOptions {
    if (least < 0) return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
    return whole ? 'number-pad' : 'decimal-pad';
}

/** A number to step or to type. It never corrects what is typed: judging that is for validation. */
export function Stepper({ label, value, steps, whole, invalid, onChange }: StepperProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const [focused, setFocused] = useState(false);
    const decimalSign = useFormats().number(0.5).charAt(1);

    const written = (number: number): string => String(number).replace('.', decimalSign);
    const text = typeof value === 'number' ? written(value) : value;
    const number = parseTypedNumber(text);
    const step = (direction: 1 | -1): void => onChange(written(stepFrom(number, direction, steps)));

    return (
        <View style={styles.stepper}>
            <InputFrame focused={focused} invalid={invalid} />
            <IconAction
                icon="minus"
                label={t('builder.decrease', { label })}
                disabled={number <= steps.least}
                onPress={() => step(-1)}
            />
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                value={text}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                keyboardType={keypadFor(steps, whole)}
                enterKeyHint="done"
                autoCorrect={false}
                selectTextOnFocus
                style={[styles.input, { width: TOUCH_TARGET * fontScale, color: invalid ? colors.error : colors.onSurface }]}
            />
            <IconAction
                icon="plus"
                label={t('builder.increase', { label })}
                disabled={number >= steps.most}
                onPress={() => step(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
    input: {
        ...strong,
        ...tabular,
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        padding: 0,
        fontSize: 17,
        textAlign: 'center',
        ...noFocusBox,
    },
});
