import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { ICON_FAMILIES, ICON_GLYPHS, type IconSet } from '@/styles';
import { textColor } from './colorStyles';

interface IconProps {
    /** The icon's name. Write it whole: the web's fonts have only the icons that the code names. */
    source: string;
    set?: IconSet;
    size: number;
    color: string;
    style?: StyleProp<TextStyle>;
}

/** One glyph of the icon font, where Paper's icon is five components. It only decorates, so screen readers pass over it. */
export function Icon({ source, set = 'material', size, color, style }: IconProps): ReactElement {
    const glyph = ICON_GLYPHS[set][source];
    if (__DEV__ && !glyph) throw new Error(`The icon font has no ${source}.`);
    return (
        <Text aria-hidden allowFontScaling={false} style={[styles[set], textColor(color), { fontSize: size }, style]}>
            {glyph ? String.fromCodePoint(glyph) : '?'}
        </Text>
    );
}

const GLYPH = { fontWeight: 'normal', userSelect: 'none' } as const;

const styles = StyleSheet.create({
    material: { ...GLYPH, fontFamily: ICON_FAMILIES.material },
    fontAwesome: { ...GLYPH, fontFamily: ICON_FAMILIES.fontAwesome },
});
