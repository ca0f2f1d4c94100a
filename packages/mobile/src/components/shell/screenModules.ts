/** A phone reads its code as bytecode, and a style costs it nothing until it is used. */
export const SCREEN_MODULES: (() => void)[] = [];
