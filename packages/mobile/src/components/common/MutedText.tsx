import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { useAppTheme } from '@/styles';

export function MutedText({ style, variant = 'bodySmall', ...props }: TextProps<never>): ReactElement {
    const { colors } = useAppTheme();
    return <Text {...props} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
