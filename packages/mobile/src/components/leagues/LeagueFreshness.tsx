import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '@/hooks/useFootball';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { MutedText } from '../common';
import { figuresText, freshnessText } from './freshness';

/** Two lines under a league's name: its latest result and next fixture, then the figures it has. */
export function LeagueFreshness({ leagueId }: { leagueId: string }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { clock } = useServices();
    const league = useLeague(leagueId);
    return (
        <MutedText>
            {league ? `${freshnessText(t, formats, league, clock())}\n${figuresText(t, league)}` : t('leagues.notDownloaded')}
        </MutedText>
    );
}
