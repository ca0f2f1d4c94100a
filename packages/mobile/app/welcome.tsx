import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Welcome } from '@/screens/welcome/Welcome';
import { useAppSelector } from '@/state/hooks';
import { selectIsFirstRun } from '@/state/welcome/welcomeSlice';

export default function WelcomeRoute(): ReactElement {
    return useAppSelector(selectIsFirstRun) ? <Welcome /> : <Redirect href="/" />;
}
