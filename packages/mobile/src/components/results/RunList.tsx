import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, space, TOUCH_TARGET } from '@/styles';
import { FoundList } from '../common';

/** A list of a held run, with room at its foot for the offer of newer data. */
export function RunList<Item>({ search = '', ...list }: FlashListProps<Item> & { search?: string }): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const { fontScale, width } = useWindowDimensions();
    // Padding centres the list on a tablet, where a narrower view would not scroll from its margins.
    const paddingHorizontal = Math.max(0, (width - Number(centredColumn.maxWidth)) / 2);
    const paddingBottom = bottom + TOUCH_TARGET * fontScale + 2 * space.page;
    return <FoundList search={search} contentContainerStyle={{ paddingHorizontal, paddingBottom }} {...list} />;
}
