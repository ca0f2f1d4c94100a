import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, space, TOUCH_TARGET } from '@/styles';
import { ActionButton } from '../common';

interface RunListProps<Item> extends FlashListProps<Item> {
    /** Takes in newer data; `null` while there is none. */
    onUpdate: (() => void) | null;
}

/** A list of a held run. The offer of newer data floats over it, so that it moves no row. */
export function RunList<Item>({ onUpdate, ...list }: RunListProps<Item>): ReactElement {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const { fontScale, width } = useWindowDimensions();
    // Padding centres the list on a tablet, where a narrower view would not scroll from its margins.
    const paddingHorizontal = Math.max(0, (width - Number(centredColumn.maxWidth)) / 2);
    return (
        <View style={styles.screen}>
            <FlashList
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={{ paddingHorizontal, paddingBottom: bottom + TOUCH_TARGET * fontScale + 2 * space.page }}
                {...list}
            />
            {onUpdate && (
                <View style={[styles.offer, { bottom: bottom + space.page }]}>
                    <ActionButton icon="refresh" label={t('results.update')} onPress={onUpdate} style={styles.pill} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    offer: { position: 'absolute', left: space.page, right: space.page, alignItems: 'center', pointerEvents: 'box-none' },
    pill: { borderRadius: TOUCH_TARGET / 2 },
});
