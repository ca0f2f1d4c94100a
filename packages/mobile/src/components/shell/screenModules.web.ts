// Favourites are left out, since their swipe has a script of its own.
const components = require.context('../..', true, /^\.\/(components|screens)\/(?!favourites)\w+\/\w+\.tsx$/);

/** Each runs one component's module. That adds its styles to the page, which makes the browser restyle all of it. */
export const SCREEN_MODULES = components.keys().map((file) => () => void components(file));
