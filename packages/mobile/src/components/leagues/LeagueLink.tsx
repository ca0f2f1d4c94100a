import type { League } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useFormats } from '@/hooks/useFormats';
import { flagOf } from '@/i18n/countries';
import { LinkRow } from '../matches/LinkRow';
import { openLeague } from '../matches/openPages';

export function LeagueLink({ id, name, countryCode }: Omit<League, 'season'>): ReactElement {
    const { country } = useFormats();
    const title = `${name} · ${country(countryCode)}`;
    return <LinkRow title={`${flagOf(countryCode)} ${title}`} label={title} onPress={() => openLeague(id)} />;
}
