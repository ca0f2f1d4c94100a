import type { League } from '@football-filter/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsPinned, togglePin } from '@/state/leagues';
import type { HeaderAction } from '../shell/AppHeader';

/** The button that adds a league to "My leagues", or takes it out. */
export function usePin({ id, name }: Pick<League, 'id' | 'name'>): HeaderAction & { pinned: boolean } {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const tell = useSnackbar();
    const pinned = useAppSelector((state) => selectIsPinned(state, id));
    return useMemo(
        () => ({
            pinned,
            icon: pinned ? 'pin' : 'pin-outline',
            label: t(pinned ? 'leagues.unpin' : 'leagues.pin', { league: name }),
            onPress: () => void dispatch(togglePin(id)).catch(() => tell(t('common.saveFailed'))),
        }),
        [pinned, id, name, t, dispatch, tell]
    );
}
