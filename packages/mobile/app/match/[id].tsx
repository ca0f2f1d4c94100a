import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchPage } from '@/screens/match/MatchPage';

export default function MatchRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <MatchPage id={id} />;
}
