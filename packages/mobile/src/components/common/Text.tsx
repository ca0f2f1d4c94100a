import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useAppTheme } from '@/styles';
import { textColor } from './colorStyles';

export interface TextProps extends NativeTextProps {
    variant?: `${keyof typeof typeScale}`;
    /** One of the theme's. */
    color?: string;
}

/** Text in the theme's font and colour. Screens hold hundreds, and Paper's own costs several hooks and a merged theme each. */
export function Text({ variant = 'default', color, style, ...props }: TextProps): ReactElement {
    const { colors } = useAppTheme();
    return <NativeText {...props} style={[typeScale[variant], textColor(color ?? colors.onSurface), style]} />;
}

export function MutedText({ variant = 'bodySmall', style, ...props }: Omit<TextProps, 'color'>): ReactElement {
    const { colors } = useAppTheme();
    return <NativeText {...props} style={[typeScale[variant], textColor(colors.onSurfaceVariant), style]} />;
}
