/** On a phone, a covered screen keeps its layout by itself. */
export function KeptScreens(): null {
    return null;
}
