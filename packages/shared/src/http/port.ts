/** Where the backend listens unless it is told otherwise, and so where the app looks for it in development. */
export const DEFAULT_PORT = 4646;
