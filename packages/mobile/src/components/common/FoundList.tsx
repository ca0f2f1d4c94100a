import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { LongList, type LongListProps } from './LongList';

const LET_ROWS_MOVE = { disabled: true };

/** What a search found. Another search starts at the top, on the same recycled rows. */
export function FoundList<Item>({ search, ...props }: LongListProps<Item> & { search: string }): ReactElement {
    const list = useRef<FlashListRef<Item>>(null);
    const shown = useRef(search);
    useEffect(() => {
        if (shown.current !== search) list.current?.scrollToTop({ animated: false });
        shown.current = search;
    }, [search]);

    return (
        <LongList
            ref={list}
            contentKey={search}
            maintainVisibleContentPosition={LET_ROWS_MOVE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            {...props}
        />
    );
}
