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

/** For steps that divide 1, such as 0.5 and 0.01. */
export function roundToStep(value: number, step: number): number {
    const stepsInOne = Math.round(1 / step);
    return Math.round(value * stepsInOne) / stepsInOne;
}
