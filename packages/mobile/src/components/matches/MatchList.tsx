import { awaitsResult, type MatchSummary } from '@football-filter/shared';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useLivePolling } from '@/hooks/useLivePolling';
import { space } from '@/styles';
import { ActionButton, MutedText } from '../common';
import { StarToggle } from '../favourites/StarToggle';
import { RowsPanel } from './LinkRow';
import { MatchRow } from './MatchRow';
import { OutcomeChip } from './OutcomeChip';
import { outcomeFor } from './outcomes';

/** As many as a phone's screen shows. The others are built after the first paint. */
const FIRST_ROWS = 9;

interface Context {
    /** The page's own league. A match of another names its competition. */
    leagueId: string;
    /** On a team's page, each result shows how it ended for that team. */
    teamId?: string;
}

const Row = memo(function Row({ listed, leagueId, teamId }: Context & { listed: MatchSummary }): ReactElement {
    const { t } = useTranslation();
    const match = useLiveMatch(listed);
    const competition = match.leagueId === leagueId ? undefined : match.leagueName;
    const outcome = teamId && match.status === 'finished' ? outcomeFor(teamId, match) : null;
    const chip = outcome && (
        <View aria-hidden style={styles.outcome}>
            <OutcomeChip outcome={outcome} />
        </View>
    );
    return (
        <MatchRow
            match={match}
            values={competition && <MutedText>{competition}</MutedText>}
            valuesLabel={[outcome && t(`match.outcomes.${outcome}`), competition].filter(Boolean).join(', ')}
            trailing={awaitsResult(listed.status) ? <StarToggle match={match} /> : chip}
        />
    );
});

interface MatchListProps extends Context {
    matches: readonly MatchSummary[];
    /** How many are shown at first, and added by each "Show more". */
    step: number;
    /** What it says without any. */
    empty: string;
}

/** Matches in a card. Each opens its page, and those in play follow their scores. */
export function MatchList({ matches, step, empty, ...context }: MatchListProps): ReactElement {
    const { t } = useTranslation();
    const [wanted, setWanted] = useState(step);
    const shown = matches.slice(0, useDeferredValue(wanted, Math.min(step, FIRST_ROWS)));
    useLivePolling(matches);
    if (matches.length === 0) return <MutedText variant="bodyMedium">{empty}</MutedText>;
    return (
        <>
            <RowsPanel>
                {shown.map((match) => (
                    <Row key={match.id} listed={match} {...context} />
                ))}
            </RowsPanel>
            {matches.length > wanted && (
                <ActionButton mode="text" label={t('match.showMore')} onPress={() => setWanted(wanted + step)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    outcome: { paddingHorizontal: space.s, paddingVertical: 11 },
});
