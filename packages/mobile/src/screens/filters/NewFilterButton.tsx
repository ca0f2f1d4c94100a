import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fillColor, Icon, Tappable, Text } from '@/components/common';
import { openInBuilder } from '@/components/filters/openInBuilder';
import { LARGE_TEXT, space, useAppTheme } from '@/styles';

export const NEW_BUTTON_HEIGHT = 56;

/** Floats over the list. With large text it is the icon alone, so that it covers no more. */
export function NewFilterButton(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    return (
        <Tappable
            role="button"
            aria-label={t('filters.new')}
            onPress={() => openInBuilder()}
            style={[styles.button, fillColor(colors.primary), { boxShadow: `0 2px 8px -2px ${colors.backdrop}` }]}
        >
            <Icon source="plus" size={24} color={colors.onPrimary} />
            {fontScale <= LARGE_TEXT && (
                <Text variant="labelLarge" color={colors.onPrimary} style={styles.label}>
                    {t('filters.new')}
                </Text>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: space.page,
        bottom: space.page,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        height: NEW_BUTTON_HEIGHT,
        paddingHorizontal: space.page,
        borderRadius: space.page,
    },
    label: { marginRight: space.xs },
});
