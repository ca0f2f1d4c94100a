import type { MatchSummary } from '@football-filter/shared';
import type { TFunction } from 'i18next';

export type TeamOutcome = 'win' | 'draw' | 'loss';

/** A team's last results, newest first. */
export type Form = (TeamOutcome | null)[];

export const FORM_LENGTH = 5;

export function outcomeOf(goalsFor: number | null, goalsAgainst: number | null): TeamOutcome | null {
    if (goalsFor === null || goalsAgainst === null) return null;
    if (goalsFor === goalsAgainst) return 'draw';
    return goalsFor > goalsAgainst ? 'win' : 'loss';
}

/** After 90 minutes, as filters read it. */
export const outcomeFor = (teamId: string, { homeId, homeGoals, awayGoals }: MatchSummary): TeamOutcome | null =>
    homeId === teamId ? outcomeOf(homeGoals, awayGoals) : outcomeOf(awayGoals, homeGoals);

export const formOf = (teamId: string, newestFirst: readonly MatchSummary[]): Form =>
    newestFirst.slice(0, FORM_LENGTH).map((match) => outcomeFor(teamId, match));

export const spokenForm = (t: TFunction, form: Form): string =>
    form.map((outcome) => t(outcome ? `match.outcomes.${outcome}` : 'common.noData')).join(', ');
