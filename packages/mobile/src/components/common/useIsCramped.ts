import { useWindowDimensions } from 'react-native';
import { CARD_WIDTH, space } from '@/styles';

/** Whether a small phone, or large text, leaves a card no room for ornament. */
export function useIsCramped(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale <= CARD_WIDTH + 2 * space.page;
}
