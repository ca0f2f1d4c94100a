import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useAppTheme } from '@/styles';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { MutedText, Text } from './Text';

interface EmptyNoticeProps {
    icon: string;
    title: string;
    message?: string;
    action?: { label: string; onPress(): void };
}

export function EmptyNotice({ icon, title, message, action }: EmptyNoticeProps): ReactElement {
    const { tints } = useAppTheme();
    return (
        <View style={styles.notice}>
            <Icon source={icon} size={64} color={tints.neutral.mark} />
            <Text role="heading" variant="titleMedium" style={styles.centred}>
                {title}
            </Text>
            {message && (
                <MutedText variant="bodyMedium" style={styles.centred}>
                    {message}
                </MutedText>
            )}
            {action && <ActionButton {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.section, minHeight: 280 },
    centred: { textAlign: 'center', maxWidth: 320 },
    action: { marginTop: space.page },
});
