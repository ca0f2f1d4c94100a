import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { lineColor } from './colorStyles';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MARK_SIZE = 24;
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
            {children}
            {mark && <Icon source={mark} size={MARK_SIZE} color={checked ? colors.primary : colors.outline} style={styles.mark} />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        justifyContent: 'center',
        gap: 2,
        minHeight: TOUCH_TARGET,
        paddingLeft: space.page,
        paddingRight: space.page + MARK_SIZE + space.m,
        paddingVertical: space.m,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    mark: { position: 'absolute', right: space.page },
});
