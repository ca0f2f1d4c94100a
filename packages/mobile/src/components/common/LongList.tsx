import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useState, type ReactElement, type Ref } from 'react';
import { useWindowDimensions } from 'react-native';

/** No row is lower than this, in pixels. */
const LOWEST_ROW = 36;
/** In pixels, FlashList's default on a phone. */
const LOOK_AHEAD = 250;
/** FlashList fills its first screen two rows at a time, laying out after each pair. Low rows can come at once. */
const AT_ONCE = { initialDrawBatchSize: 12 };

export interface LongListProps<Item> extends FlashListProps<Item> {
    ref?: Ref<FlashListRef<Item>>;
    data: readonly Item[];
    /** Whether a few rows fill the screen. */
    tallRows?: boolean;
    /** How many rows the first paint needs, where a tall header leaves room for fewer than a screenful. */
    firstRows?: number;
    /** Changes when the list starts again from its top with other rows. */
    contentKey?: string;
}

/** A list that may have thousands of rows. Whatever lies beyond the screen's edge waits for the first paint. */
export function LongList<Item>({ data, tallRows, firstRows, contentKey = '', ...props }: LongListProps<Item>): ReactElement {
    const { height } = useWindowDimensions();
    const deferredKey = useDeferredValue<string | null>(contentKey, null);
    const [paintedKey, setPaintedKey] = useState(deferredKey);
    // FlashList changes its layouts while it renders, so it must not get its rows in a render that a tap can interrupt.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    useEffect(() => setPaintedKey(deferredKey), [deferredKey]);
    const painted = paintedKey === contentKey;
    return (
        <FlashList
            data={painted ? data : data.slice(0, (props.initialScrollIndex ?? 0) + (firstRows ?? Math.ceil(height / LOWEST_ROW)))}
            drawDistance={painted ? LOOK_AHEAD : 0}
            overrideProps={tallRows ? undefined : AT_ONCE}
            {...props}
        />
    );
}
