import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** On the web a style sheet is a class, while an inline colour is parsed again for every element. */
function onePerColor<Style extends TextStyle | ViewStyle>(styleOf: (color: string) => Style): (color: string) => Style {
    const made = new Map<string, Style>();
    return (color) => {
        const style = made.get(color) ?? StyleSheet.create({ style: styleOf(color) }).style;
        made.set(color, style);
        return style;
    };
}

export const textColor = onePerColor((color) => ({ color }));
export const fillColor = onePerColor((backgroundColor) => ({ backgroundColor }));
export const lineColor = onePerColor((borderColor) => ({ borderColor }));
