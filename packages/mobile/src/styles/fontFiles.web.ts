export const ICON_GLYPHS = require('../../web-fonts/glyphs.json');

export const ICON_FAMILIES = { material: 'material', fontAwesome: 'fontAwesome' };

export const fontFiles = {
    Inter_400Regular: require('../../web-fonts/Inter_400Regular.ttf'),
    Inter_600SemiBold: require('../../web-fonts/Inter_600SemiBold.ttf'),
    material: require('../../web-fonts/material.ttf'),
    fontAwesome: require('../../web-fonts/fontAwesome.ttf'),
};
