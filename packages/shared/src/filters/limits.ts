export const MAX_CRITERIA = 10;
export const MAX_WINDOW = 20;
export const MAX_THRESHOLD = 100;
export const MAX_DAYS_AHEAD = 14;
export const DEFAULT_DAYS_AHEAD = 3;
export const MAX_NAME_LENGTH = 60;
export const MAX_SAVED_FILTERS = 100;
export const MAX_LINK_LENGTH = 2000;
export const MAX_DAYS_BACK = 180;
/** The periods that the app offers to look back over, in days. */
export const LOOK_BACK_DAYS = [7, 30, 90, MAX_DAYS_BACK] as const;
