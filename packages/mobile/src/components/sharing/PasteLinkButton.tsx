import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '@/components/common';
import { radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { PasteLinkDialog } from './PasteLinkDialog';

/** Sits in the header, in words, since a message tells its reader to look for them. */
export function PasteLinkButton(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Tappable role="button" aria-label={t('sharing.paste.title')} onPress={() => setOpen(true)} style={styles.button}>
                <Icon source="link-variant" size={18} color={colors.onHeader} />
                <Text variant="labelLarge" maxFontSizeMultiplier={1.3} color={colors.onHeader}>
                    {t('sharing.paste.title')}
                </Text>
            </Tappable>
            {open && <PasteLinkDialog onDismiss={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.m,
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
    },
});
