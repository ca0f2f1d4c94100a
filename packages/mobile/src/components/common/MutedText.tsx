import type { ReactElement } from 'react';
import { useAppTheme } from '@/styles';
import { Text, type TextProps } from './Text';

export function MutedText({ style, variant = 'bodySmall', ...props }: TextProps): ReactElement {
    const { colors } = useAppTheme();
    return <Text {...props} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
