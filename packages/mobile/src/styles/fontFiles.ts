import FontAwesome from '@expo/vector-icons/FontAwesome';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export type IconSet = 'material' | 'fontAwesome';

/** The code point of each icon, by its name. */
export const ICON_GLYPHS: Record<IconSet, Record<string, number>> = {
    material: MaterialCommunityIcons.getRawGlyphMap() as Record<string, number>,
    fontAwesome: FontAwesome.getRawGlyphMap() as Record<string, number>,
};

export const ICON_FAMILIES = { material: MaterialCommunityIcons.getFontFamily(), fontAwesome: FontAwesome.getFontFamily() };

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font, ...FontAwesome.font };
