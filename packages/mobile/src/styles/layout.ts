import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, page: 16, section: 24 };
export const radius = { chip: 6, control: 10, card: 12 };

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Above this font scale, what sits side by side in a row is stacked, so that words stay whole. */
export const LARGE_TEXT = 1.3;

/** Headlines start large, so they grow only this far. So do the controls that stay pinned while all else scrolls. */
export const MODEST_SCALE = { maxFontSizeMultiplier: 1.5 };

/** For an input whose frame shows the focus, in place of the browser's box. */
export const noFocusBox: TextStyle = { outlineStyle: 'solid', outlineWidth: 0 };

/** On tablets, cards wrap at this width. */
export const CARD_WIDTH = 320;

/** On tablets, forms and lists keep a readable width in the middle. */
export const COLUMN_WIDTH = 600;
export const centredColumn: ViewStyle = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' };
