import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { lineColor } from './colorStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MARKS = {
    radio: { true: 'check', false: null, mixed: null },
    checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline', mixed: 'minus-box' },
};

interface ChoiceRowProps {
    role: keyof typeof MARKS;
    checked: boolean | 'mixed';
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

/** A row of a picker: its words, then its mark. */
export function ChoiceRow({ role, checked, onPress, style, children }: PropsWithChildren<ChoiceRowProps>): ReactElement {
    const { colors } = useAppTheme();
    const mark = MARKS[role][`${checked}`];
    return (
        <Tappable
            role={role}
            aria-checked={checked}
            onPress={onPress}
            style={[styles.row, lineColor(colors.outlineVariant), style]}
        >
            <View style={styles.words}>{children}</View>
            {mark && <Icon source={mark} size={24} color={checked ? colors.primary : colors.outline} />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.page,
        paddingVertical: space.m,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    words: { flex: 1, gap: 2 },
});
