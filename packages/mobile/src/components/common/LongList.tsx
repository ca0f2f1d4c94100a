import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type Ref } from 'react';

/** More than the tallest screen shows. */
const FIRST_ROWS = 40;
/** In pixels, FlashList's default on a phone. */
const LOOK_AHEAD = 250;
/** FlashList fills its first screen two rows at a time, laying out after each pair. Low rows can come at once. */
const AT_ONCE = { initialDrawBatchSize: 12 };

export interface LongListProps<Item> extends FlashListProps<Item> {
    ref?: Ref<FlashListRef<Item>>;
    data: readonly Item[];
    /** Whether a few rows fill the screen. */
    tallRows?: boolean;
}

/** A list that may have thousands of rows. Whatever lies beyond the screen's edge waits for the first paint. */
export function LongList<Item>({ data, tallRows, ...props }: LongListProps<Item>): ReactElement {
    const painted = useDeferredValue(true, false);
    return (
        <FlashList
            data={painted ? data : data.slice(0, (props.initialScrollIndex ?? 0) + FIRST_ROWS)}
            drawDistance={painted ? LOOK_AHEAD : 0}
            overrideProps={tallRows ? undefined : AT_ONCE}
            {...props}
        />
    );
}
