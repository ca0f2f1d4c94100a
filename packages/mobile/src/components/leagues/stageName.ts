import { STAGE_NAMES } from '@football-filter/shared';
import type { TFunction } from 'i18next';

const NAMES = { ...STAGE_NAMES, easternConference: 'Eastern Conference', westernConference: 'Western Conference' };
const KEYS = Object.keys(NAMES) as (keyof typeof NAMES)[];

/** A stage's, a group's or a section's name in the interface's language. Any other name is a source's own, and stays. */
export function stageName(t: TFunction, name: string): string {
    const key = KEYS.find((known) => NAMES[known] === name);
    if (key) return t(`leagueProfile.stages.${key}`);
    const letter = /^Group (\w{1,2})$/.exec(name)?.[1];
    return letter ? t('leagueProfile.stages.group', { letter }) : name;
}
