import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from '@/components/common';
import { space, useAppTheme } from '@/styles';

const SWIPE_DISTANCE = 96;

interface SwipeToUnstarProps {
    onDrag(isDragged: boolean): void;
    onSwiped(): Promise<void>;
}

/** The row's star does the same without a swipe, so screen readers pass over what lies behind the row. */
export function SwipeToUnstar({ onDrag, onSwiped, children }: PropsWithChildren<SwipeToUnstarProps>): ReactElement {
    const { t } = useTranslation();
    const { fill, text } = useAppTheme().tints.fail;
    const row = useRef<SwipeableMethods>(null);
    return (
        <Swipeable
            ref={row}
            rightThreshold={SWIPE_DISTANCE}
            onSwipeableOpenStartDrag={() => onDrag(true)}
            onSwipeableClose={() => onDrag(false)}
            // The row is still there if the change could not be stored.
            onSwipeableOpen={() => void onSwiped().then(() => row.current?.close())}
            renderRightActions={() => (
                <View aria-hidden style={[styles.behind, { backgroundColor: fill }]}>
                    <Icon source="star-off-outline" size={22} color={text} />
                    <Text variant="labelLarge" color={text}>
                        {t('favourites.unstar')}
                    </Text>
                </View>
            )}
        >
            {children}
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    behind: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.s, padding: space.page },
});
