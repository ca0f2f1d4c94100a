import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from './IconAction';

export interface HeaderAction {
    icon: string;
    label: string;
    disabled?: boolean;
    onPress(): void;
}

interface ScreenTitleProps {
    title: string;
    /** Buttons at the end of the header. Memoise them. */
    actions?: readonly HeaderAction[];
}

/** Fills the header of a stack screen. Memoised, since new options redraw the whole navigator. */
export const ScreenTitle = memo(function ScreenTitle({ title, actions = [] }: ScreenTitleProps): ReactElement {
    return (
        <Stack.Screen
            options={{
                title,
                headerRight: ({ tintColor }) => (
                    <View style={styles.actions}>
                        {actions.map((action) => (
                            <IconAction key={action.label} {...action} color={String(tintColor)} />
                        ))}
                    </View>
                ),
            }}
        />
    );
});

const styles = StyleSheet.create({
    actions: { flexDirection: 'row' },
});
