import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useLookAhead } from './useLookAhead';

/** FlashList fills its first screen two rows at a time, laying out after each pair. Low rows can come at once. */
export const FIRST_ROWS_AT_ONCE = { initialDrawBatchSize: 12 };

const LET_ROWS_MOVE = { disabled: true };

/** What a search found. Another search starts at the top, on the same recycled rows. */
export function FoundList<Item>({ search, ...props }: FlashListProps<Item> & { search: string }): ReactElement {
    const list = useRef<FlashListRef<Item>>(null);
    const drawDistance = useLookAhead();
    const shown = useRef(search);
    useEffect(() => {
        if (shown.current !== search) list.current?.scrollToTop({ animated: false });
        shown.current = search;
    }, [search]);

    return (
        <FlashList
            ref={list}
            overrideProps={FIRST_ROWS_AT_ONCE}
            drawDistance={drawDistance}
            maintainVisibleContentPosition={LET_ROWS_MOVE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            {...props}
        />
    );
}
