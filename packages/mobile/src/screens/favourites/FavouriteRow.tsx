import { awaitsResult, isOverdue } from '@football-filter/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText, ToneChip, useTapShield } from '@/components/common';
import { StarToggle } from '@/components/favourites/StarToggle';
import { useFavouriteChanges } from '@/components/favourites/useFavouriteChanges';
import { MatchRow } from '@/components/matches/MatchRow';
import { useFormats } from '@/hooks/useFormats';
import { useLiveMatch } from '@/hooks/useLiveMatch';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Favourite } from '@/services/following/favouriteStorage';
import { isOver } from '@/services/following/matchProgress';
import { space } from '@/styles';
import { BellToggle } from './BellToggle';
import { SwipeToUnstar } from './SwipeToUnstar';

export function FavouriteRow({ favourite, now }: { favourite: Favourite; now: number }): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const tell = useSnackbar();
    const shieldTaps = useTapShield();
    const { unstar, putBack } = useFavouriteChanges();
    const match = useLiveMatch(favourite.match);
    const { status } = match;
    // A mouse ends a drag with a click, which would open the match. The list reuses rows, so this names which.
    const [draggedId, setDraggedId] = useState<string | null>(null);

    const league = `${formats.country(match.countryCode)} · ${match.leagueName}`;
    const awaited = awaitsResult(status) && isOverdue(match, now) ? t('favourites.awaitingResult') : null;
    const remark = status === 'postponed' || status === 'cancelled' ? t(`common.status.${status}`) : awaited;

    async function remove(): Promise<void> {
        // The next row's star comes to lie under the finger.
        shieldTaps();
        setDraggedId(null);
        if (await unstar(match.id))
            tell(t('favourites.unstarred'), { label: t('favourites.undo'), onPress: () => putBack(favourite) });
    }

    return (
        <SwipeToUnstar key={match.id} onDrag={(isDragged) => setDraggedId(isDragged ? match.id : null)} onSwiped={remove}>
            <MatchRow
                match={match}
                disabled={draggedId === match.id}
                values={
                    <View style={styles.details}>
                        {remark && <ToneChip tone="warning" label={remark} />}
                        <MutedText style={styles.league}>{league}</MutedText>
                    </View>
                }
                valuesLabel={awaited ? `${awaited}, ${league}` : league}
                trailing={
                    // One above the other, which leaves the teams their width.
                    <View>
                        <StarToggle match={match} onUnstar={remove} />
                        {!isOver(match) && <BellToggle favourite={favourite} />}
                    </View>
                }
            />
        </SwipeToUnstar>
    );
}

const styles = StyleSheet.create({
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
    league: { flexShrink: 1 },
});
