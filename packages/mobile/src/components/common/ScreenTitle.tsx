import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { IconAction } from './IconAction';

export interface HeaderAction {
    icon: string;
    label: string;
    onPress(): void;
}

interface ScreenTitleProps {
    title: string;
    /** A button at the end of the header. Memoise it. */
    action?: HeaderAction;
}

/** Fills the header of a stack screen. Memoised, since new options redraw the whole navigator. */
export const ScreenTitle = memo(function ScreenTitle({ title, action }: ScreenTitleProps): ReactElement {
    return (
        <Stack.Screen
            options={{ title, headerRight: ({ tintColor }) => action && <IconAction {...action} color={String(tintColor)} /> }}
        />
    );
});
