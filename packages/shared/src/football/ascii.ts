// Text is stored as ASCII, which needs no decoder: Hermes has none built in.

/** A call takes only so many arguments. */
const CHUNK = 8192;

export function asciiBytes(text: string): Uint8Array {
    const bytes = new Uint8Array(text.length);
    for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
    return bytes;
}

export function asciiText(bytes: Uint8Array, from = 0, to = bytes.length): string {
    let text = '';
    for (let at = from; at < to; at += CHUNK) {
        const chunk = to - from === bytes.length && to <= CHUNK ? bytes : bytes.subarray(at, Math.min(to, at + CHUNK));
        text += Reflect.apply(String.fromCharCode, null, chunk);
    }
    return text;
}

export function jsonBytes(value: unknown): Uint8Array {
    const escape = (letter: string): string => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return asciiBytes(JSON.stringify(value).replace(/[\u0080-\uffff]/g, escape));
}

export function jsonValue<Value>(bytes: Uint8Array): Value {
    return JSON.parse(asciiText(bytes));
}
