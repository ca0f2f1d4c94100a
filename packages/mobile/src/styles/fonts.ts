import { StyleSheet, type TextStyle } from 'react-native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

// Each weight is a family of its own. Asking for a weight as well would make Android fall back to the system font.
export const regular = { fontFamily: 'Inter_400Regular', fontWeight: 'normal' } as const;
export const strong = { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' } as const;

/** Digits of one width, so that columns line up and a changing score does not shift its row. */
export const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

// As a style sheet, each variant becomes a class on the web, and is not worked out again for every text.
export const typeScale = StyleSheet.create(
    Object.fromEntries(
        Object.entries(configureFonts()).map(([variant, style]) => [
            variant,
            { ...style, ...(/^(body|default)/.test(variant) ? regular : strong), letterSpacing: 0 },
        ])
    )
) as MD3Theme['fonts'];
