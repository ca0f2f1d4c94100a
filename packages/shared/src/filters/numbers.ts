const TYPED_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

/** A number typed with a point or a comma. Anything else is `NaN`, which validation reports as `notANumber`. */
export function parseTypedNumber(text: string): number {
    const plain = text.trim().replace(',', '.').replace('−', '-');
    // Adding zero turns "-0" into 0.
    return TYPED_NUMBER.test(plain) ? Number(plain) + 0 : NaN;
}

export function isWholeBetween(value: number, least: number, most: number): boolean {
    return Number.isInteger(value) && value >= least && value <= most;
}
