import { useTheme, type MD3Theme } from 'react-native-paper';
import { typeScale } from './fonts';
import { amber, green, grey, navy, red, slate } from './palette';

export type Tone = 'neutral' | 'pass' | 'fail' | 'warning' | 'live';

/** `text` reads on `fill` and on a plain surface alike, but for the live tone. `mark` is for bars, dots and icons. */
interface Tint {
    fill: string;
    text: string;
    mark: string;
}

const day = {
    primary: slate[700],
    onPrimary: grey[0],
    container: slate[100],
    onContainer: slate[900],
    background: grey[50],
    surface: grey[0],
    sunken: grey[100],
    text: grey[900],
    muted: grey[600],
    outline: grey[500],
    hairline: grey[200],
    header: slate[700],
    error: red[600],
    inversePrimary: slate[300],
    tints: {
        neutral: { fill: slate[50], text: slate[700], mark: slate[500] },
        pass: { fill: green[100], text: green[700], mark: green[600] },
        fail: { fill: red[100], text: red[700], mark: red[600] },
        warning: { fill: amber[100], text: amber[800], mark: amber[700] },
        live: { fill: navy, text: amber[500], mark: amber[500] },
    } satisfies Record<Tone, Tint>,
};

const night: typeof day = {
    primary: slate[300],
    onPrimary: grey[900],
    container: slate[800],
    onContainer: slate[50],
    background: grey[900],
    surface: grey[800],
    sunken: grey[700],
    text: grey[50],
    muted: grey[300],
    outline: grey[400],
    hairline: grey[700],
    header: slate[800],
    error: red[400],
    inversePrimary: slate[700],
    tints: {
        neutral: { fill: slate[800], text: slate[100], mark: slate[300] },
        pass: { fill: green[950], text: green[300], mark: green[400] },
        fail: { fill: red[950], text: red[300], mark: red[400] },
        warning: { fill: amber[950], text: amber[300], mark: amber[500] },
        live: { fill: amber[500], text: navy, mark: amber[500] },
    },
};

export interface AppTheme extends MD3Theme {
    colors: MD3Theme['colors'] & { header: string; onHeader: string };
    tints: Record<Tone, Tint>;
}

/** Sets every one of Paper's values. Its own themes are lavender, and importing one brings all of Paper into the script. */
function paperTheme(dark: boolean, roles: typeof day): AppTheme {
    const { primary, onPrimary, container, onContainer, surface, text, tints } = roles;
    return {
        dark,
        version: 3,
        isV3: true,
        mode: 'adaptive',
        roundness: 4,
        animation: { scale: 1 },
        fonts: typeScale,
        tints,
        colors: {
            primary,
            onPrimary,
            primaryContainer: container,
            onPrimaryContainer: onContainer,
            secondary: primary,
            onSecondary: onPrimary,
            secondaryContainer: container,
            onSecondaryContainer: onContainer,
            tertiary: primary,
            onTertiary: onPrimary,
            tertiaryContainer: container,
            onTertiaryContainer: onContainer,
            error: roles.error,
            onError: onPrimary,
            errorContainer: tints.fail.fill,
            onErrorContainer: tints.fail.text,
            background: roles.background,
            onBackground: text,
            surface,
            onSurface: text,
            surfaceVariant: roles.sunken,
            onSurfaceVariant: roles.muted,
            surfaceDisabled: roles.hairline,
            onSurfaceDisabled: roles.outline,
            outline: roles.outline,
            outlineVariant: roles.hairline,
            inverseSurface: text,
            inverseOnSurface: roles.background,
            inversePrimary: roles.inversePrimary,
            shadow: grey[900],
            scrim: grey[900],
            backdrop: 'rgba(3, 7, 18, 0.6)',
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
            header: roles.header,
            onHeader: grey[0],
        },
    };
}

export const dayTheme = paperTheme(false, day);
export const nightTheme = paperTheme(true, night);

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}
