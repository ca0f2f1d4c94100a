import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredColumn, MODEST_SCALE, space, useAppTheme } from '@/styles';
import { fillColor } from './colorStyles';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Tappable } from './Tappable';
import { MutedText, Text } from './Text';

export interface SheetItem {
    label: string;
    detail?: string;
    icon?: string;
    /** Makes the item one of several choices. */
    selected?: boolean;
    destructive?: boolean;
    onPress(): void;
}

interface ActionSheetProps {
    title: string;
    items: readonly SheetItem[];
    /** Also called when an item is pressed, before its own action. */
    onClose(): void;
}

function SheetRow({ label, detail, icon, selected, destructive, onPress }: SheetItem): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tappable
            role={selected === undefined ? 'button' : 'radio'}
            aria-label={detail ? `${label}, ${detail}` : label}
            aria-checked={selected}
            onPress={onPress}
            style={styles.row}
        >
            {icon && <Icon source={icon} size={22} color={destructive ? colors.error : colors.onSurfaceVariant} />}
            <View style={styles.words}>
                <Text variant={selected ? 'titleMedium' : 'bodyLarge'} color={destructive ? colors.error : colors.onSurface}>
                    {label}
                </Text>
                {detail && <MutedText>{detail}</MutedText>}
            </View>
            {selected && <Icon source="check" size={22} color={colors.primary} />}
        </Tappable>
    );
}

/**
 * A short menu of actions or choices at the foot of the screen, open for as long as it is rendered.
 * It does not slide, since iOS cannot present what an item opens while another modal is still leaving.
 */
export function ActionSheet({ title, items, onClose }: ActionSheetProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { top, bottom } = useSafeAreaInsets();
    const choose = (item: SheetItem): void => {
        onClose();
        item.onPress();
    };
    return (
        <Overlay transparent aria-label={title} onRequestClose={onClose}>
            <View style={[styles.backdrop, fillColor(colors.backdrop), { paddingTop: top + 2 * space.section }]}>
                <ScrollView
                    style={[styles.sheet, fillColor(colors.surface)]}
                    contentContainerStyle={{ paddingBottom: bottom + space.s }}
                >
                    <MutedText role="heading" variant="titleSmall" {...MODEST_SCALE} style={styles.title}>
                        {title}
                    </MutedText>
                    {items.map((item, position) => (
                        <SheetRow key={position} {...item} onPress={() => choose(item)} />
                    ))}
                </ScrollView>
                <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, justifyContent: 'flex-end' },
    sheet: { ...centredColumn, zIndex: 1, flexGrow: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    title: { paddingHorizontal: space.section, paddingTop: 20, paddingBottom: space.s },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.page,
        minHeight: 48,
        paddingHorizontal: space.section,
        paddingVertical: 6,
    },
    words: { flex: 1 },
});
