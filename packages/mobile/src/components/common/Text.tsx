import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useAppTheme } from '@/styles';

export interface TextProps extends NativeTextProps {
    variant?: `${keyof typeof typeScale}`;
}

/** Text in the theme's font and colour. Screens hold hundreds, and Paper's own costs several hooks and a merged theme each. */
export function Text({ variant = 'default', style, ...props }: TextProps): ReactElement {
    const { colors } = useAppTheme();
    return <NativeText {...props} style={[typeScale[variant], { color: colors.onSurface }, style]} />;
}
