import { useCallback, useRef, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { space } from '@/styles';

type Page = RefObject<KeyboardAwareScrollViewRef | null>;

/** Opening a card folds another, which moves it. This brings it to the top of the page, once, and leaves it be while it is edited. */
export function useRevealOpenCard(topId?: string): [page: Page, onShownAt: (id: string, top: number) => void] {
    const page: Page = useRef(null);
    // The top card is in view from the start, under any note that the page opens with.
    const revealed = useRef(topId);
    const onShownAt = useCallback((id: string, top: number) => {
        if (revealed.current !== id) page.current?.scrollTo({ y: top - space.page });
        revealed.current = id;
    }, []);
    return [page, onShownAt];
}
