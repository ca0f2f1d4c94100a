const PLAIN_WORDS = /^[!-~]+( [!-~]+)*$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
    æ: 'ae',
    ð: 'd',
    đ: 'd',
    ə: 'e',
    ħ: 'h',
    ł: 'l',
    ø: 'o',
    œ: 'oe',
    þ: 'th',
    ς: 'σ',
    '’': "'",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without case, the same in every language. Passing through capitals turns ß into ss and ı into i. */
export function foldCase(text: string): string {
    return text
        .normalize('NFKC')
        .toLowerCase()
        .toUpperCase()
        .toLowerCase()
        .replace(/i\u0307/g, 'i')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Text without case or accents, for search: Başakşehir becomes `basaksehir`. */
export function foldText(text: string): string {
    // Most names are plain already, and normalising thousands of them is slow on a phone.
    if (PLAIN_WORDS.test(text)) return text.toLowerCase();
    return foldCase(text)
        .normalize('NFD')
        .replace(COMBINING_MARKS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter]);
}
