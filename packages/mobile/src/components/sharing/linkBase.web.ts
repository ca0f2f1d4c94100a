/** A browser's links open this web build, with nothing to install. */
export const linkBase = (): string => new URL('/shared', window.location.href).href;
