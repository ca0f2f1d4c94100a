import type { MatchSummary } from '@football-filter/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectFavourite } from '@/state/favourites/favouritesSlice';
import { useAppSelector } from '@/state/hooks';
import { useAppTheme } from '@/styles';
import { IconAction } from '../common';
import { useFavouriteChanges } from './useFavouriteChanges';

interface StarToggleProps {
    match: MatchSummary;
    /** Of the star, on a ground other than a surface. */
    color?: string;
    /** In place of the plain unstarring. */
    onUnstar?(matchId: string): void;
}

export function StarToggle({ match, color, onUnstar }: StarToggleProps): ReactElement {
    const { t } = useTranslation();
    const { colors, tints } = useAppTheme();
    const { star, unstar } = useFavouriteChanges();
    const starred = useAppSelector((state) => selectFavourite(state, match.id) !== undefined);
    const { home, away } = match;
    return (
        <IconAction
            icon={starred ? 'star' : 'star-outline'}
            label={t(starred ? 'favourites.unstarMatch' : 'favourites.starMatch', { home, away })}
            color={color ?? (starred ? tints.warning.mark : colors.onSurfaceVariant)}
            onPress={() => void (starred ? (onUnstar ?? unstar)(match.id) : star(match))}
        />
    );
}
