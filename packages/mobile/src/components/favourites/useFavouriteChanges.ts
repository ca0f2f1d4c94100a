import { MAX_FAVOURITES, type MatchSummary } from '@football-filter/shared';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Favourite } from '@/services/following/favouriteStorage';
import { osNotifications } from '@/services/push/osNotifications';
import { askPermission } from '@/state/account/accountThunks';
import { changeFavourite, setBell, starMatch, type FavouriteProblem } from '@/state/favourites/favouriteThunks';
import { useAppDispatch } from '@/state/hooks';

interface FavouriteChanges {
    star(match: MatchSummary): Promise<boolean>;
    unstar(matchId: string): Promise<boolean>;
    putBack(favourite: Favourite): Promise<boolean>;
    /** Asks for the system's permission first. */
    turnBellOn(matchId: string): Promise<boolean>;
    turnBellOff(matchId: string): Promise<boolean>;
}

/** Each resolves to whether it worked, and tells the user where it did not. */
export function useFavouriteChanges(): FavouriteChanges {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const tell = useSnackbar();

    function report(problem: FavouriteProblem | null): boolean {
        if (problem) tell(problem === 'tooMany' ? t('favourites.tooMany', { limit: MAX_FAVOURITES }) : t('common.saveFailed'));
        return problem === null;
    }

    async function turnBellOn(matchId: string): Promise<boolean> {
        const permission = await dispatch(askPermission());
        if (permission === 'granted') return dispatch(setBell(matchId, true)).then(report);

        const { openSettings } = osNotifications;
        const action = openSettings ? { label: t('account.permission.openSettings'), onPress: openSettings } : undefined;
        tell(t(permission === 'unsupported' ? 'account.permission.useTheApp' : 'account.permission.enableInSettings'), action);
        return false;
    }

    return {
        star: (match) => dispatch(starMatch(match)).then(report),
        unstar: (matchId) => dispatch(changeFavourite(matchId)).then(report),
        putBack: (favourite) => dispatch(changeFavourite(favourite.match.id, favourite)).then(report),
        turnBellOn,
        turnBellOff: (matchId) => dispatch(setBell(matchId, false)).then(report),
    };
}
