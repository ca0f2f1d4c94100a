import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { textColor } from './colorStyles';

interface IconProps {
    /** The name of a Material Community icon. */
    source: string;
    size: number;
    color: string;
    style?: StyleProp<TextStyle>;
}

const GLYPHS = MaterialCommunityIcons.getRawGlyphMap() as Record<string, number>;

/** One glyph of the icon font, where Paper's icon is five components. It only decorates, so screen readers pass over it. */
export function Icon({ source, size, color, style }: IconProps): ReactElement {
    return (
        <Text aria-hidden allowFontScaling={false} style={[styles.glyph, textColor(color), { fontSize: size }, style]}>
            {String.fromCodePoint(GLYPHS[source] ?? GLYPHS.help)}
        </Text>
    );
}

const styles = StyleSheet.create({
    glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontWeight: 'normal', userSelect: 'none' },
});
