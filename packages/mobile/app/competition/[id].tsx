import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LeagueProfile } from '@/screens/leagueProfile/LeagueProfile';

export default function CompetitionRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <LeagueProfile id={id} />;
}
