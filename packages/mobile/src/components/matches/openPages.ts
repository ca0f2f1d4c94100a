import type { MatchSummary } from '@football-filter/shared';
import { router } from 'expo-router';

// `navigate` makes one step of two quick taps, where `push` would make two.

export const openMatch = ({ id }: Pick<MatchSummary, 'id'>): void => router.navigate(`/match/${encodeURIComponent(id)}`);

export const openTeam = (teamId: string): void => router.navigate(`/team/${encodeURIComponent(teamId)}`);

export const openLeague = (leagueId: string): void => router.navigate(`/competition/${encodeURIComponent(leagueId)}`);
