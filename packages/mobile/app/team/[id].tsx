import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TeamPage } from '@/screens/team/TeamPage';

export default function TeamRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <TeamPage id={id} />;
}
