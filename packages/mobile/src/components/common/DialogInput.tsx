import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, useAppTheme } from '@/styles';

/** A labelled text field on a surface. */
export function DialogInput({ label, ...props }: Omit<TextInputProps, 'label'> & { label: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <TextInput
            mode="outlined"
            label={label}
            aria-label={label}
            outlineStyle={styles.outline}
            style={{ backgroundColor: colors.surface }}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    outline: { borderRadius: radius.control },
});
