import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles';
import { MutedText } from './Text';

export function Disclaimer(): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.disclaimer}>
            <MutedText variant="labelMedium">{t('common.disclaimer.title')}</MutedText>
            <MutedText>{t('common.disclaimer.text')}</MutedText>
        </View>
    );
}

const styles = StyleSheet.create({
    disclaimer: { gap: space.xs, paddingVertical: space.s },
});
