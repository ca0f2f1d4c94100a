import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { Text } from '@/components/common';
import { radius, space, TOUCH_TARGET, useAppTheme } from '@/styles';
import { PasteLinkDialog } from './PasteLinkDialog';

/** Sits in the header, in words, since a message tells its reader to look for them. */
export function PasteLinkButton(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [open, setOpen] = useState(false);
    return (
        <>
            <TouchableRipple borderless role="button" onPress={() => setOpen(true)} style={styles.button}>
                <View style={styles.content}>
                    <Icon source="link-variant" size={18} color={colors.onHeader} />
                    <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={{ color: colors.onHeader }}>
                        {t('sharing.paste.title')}
                    </Text>
                </View>
            </TouchableRipple>
            {open && <PasteLinkDialog onDismiss={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.m, borderRadius: radius.control },
    content: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
