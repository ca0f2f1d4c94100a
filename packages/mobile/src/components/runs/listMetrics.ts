import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '@/styles';

const APP_HEADER_HEIGHT = 56;

/** Centres a list on a tablet, where a narrower view would not scroll from its margins, and leaves room for the offer of newer data. */
export function useListPadding(): ViewStyle {
    const { bottom } = useSafeAreaInsets();
    const { fontScale, width } = useWindowDimensions();
    return {
        paddingHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
        paddingBottom: bottom + TOUCH_TARGET * fontScale + 2 * space.page,
    };
}

/** How many rows of about this height fill the screen under a list's own controls. Those are all that the first paint needs. */
export function useFirstRows(controlsHeight: number, rowHeight: number): number {
    const { height } = useWindowDimensions();
    return Math.max(1, Math.ceil((height - APP_HEADER_HEIGHT - controlsHeight) / rowHeight));
}
