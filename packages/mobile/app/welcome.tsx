import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Welcome } from '@/screens/welcome/Welcome';
import { useAppSelector } from '@/state/hooks';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';

export default function WelcomeRoute(): ReactElement {
    const firstRun = useAppSelector(selectIsFirstRun);
    return (
        <>
            <Stack.Screen options={{ headerShown: false }} />
            {firstRun ? <Welcome /> : <Redirect href="/" />}
        </>
    );
}
