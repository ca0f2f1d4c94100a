import { ThemeProvider, type DefaultTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppSelector } from '@/state/hooks';
import { selectAppearance } from '@/state/preferences/preferencesSlice';
import { dayTheme, nightTheme, regular, strong, type AppTheme } from '@/styles';
import { Icon } from '../common';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => <Icon source={name} size={size} color={color!} />,
};

const SCHEMES = { system: 'unspecified', day: 'light', night: 'dark' } as const;

function navigatorTheme({ dark, colors }: AppTheme): typeof DefaultTheme {
    return {
        dark,
        fonts: { regular, medium: strong, bold: strong, heavy: strong },
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.surface,
            text: colors.onSurface,
            border: colors.outlineVariant,
            notification: colors.error,
        },
    };
}

export function Themed({ children }: PropsWithChildren): ReactElement {
    const appearance = useAppSelector(selectAppearance);
    const systemIsDark = useColorScheme() === 'dark';
    const theme = appearance === 'night' || (appearance === 'system' && systemIsDark) ? nightTheme : dayTheme;
    const navigator = useMemo(() => navigatorTheme(theme), [theme]);
    // The keyboard, the share sheet and Android's bars follow. The web has no such call.
    useEffect(() => Appearance.setColorScheme?.(SCHEMES[appearance]), [appearance]);
    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="light" />
            <ThemeProvider value={navigator}>{children}</ThemeProvider>
        </PaperProvider>
    );
}
