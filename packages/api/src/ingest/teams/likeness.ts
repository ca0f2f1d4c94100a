import { isClubWord, isLegalForm, type NameParts } from './names';

const LONGEST_ABBREVIATION = 4;

/** `Málaga` and `Málaga CF`. */
export function haveSameCore(one: NameParts, other: NameParts): boolean {
    return haveSameWords(one, other) && one.numbers.join() === other.numbers.join();
}

/** `FC St. Pauli` and `FC St. Pauli 1910`, but not `UD Ibiza` and `CD Ibiza`. */
export function haveSameWords(one: NameParts, other: NameParts): boolean {
    return one.words.length > 0 && one.words.join('') === other.words.join('') && areCompatible(one, other);
}

/** `Din. Minsk` and `Dinamo Minsk`, or `Man City` and `Manchester City`: word for word, with one of them written out in both. */
export function areAbbreviated(one: NameParts, other: NameParts): boolean {
    if (one.words.length !== other.words.length) return false;
    const shared = one.words.filter((word, position) => word === other.words[position]);
    return (
        shared.length < one.words.length &&
        shared.some((word) => word.length >= LONGEST_ABBREVIATION) &&
        one.words.every((word, position) => standsFor(word, other.words[position]) || standsFor(other.words[position], word)) &&
        areCompatible(one, other)
    );
}

function standsFor(short: string, long: string): boolean {
    return short === long || (short.length <= LONGEST_ABBREVIATION && long.startsWith(short));
}

/** `SC Cambuur` and `SC Cambuur-Leeuwarden`, but not `Dundee` and `Dundee United`, or `FC Sofia` and `Levski Sofia`. */
export function differByPlace(one: NameParts, other: NameParts): boolean {
    const [short, long] = byLength(one, other);
    // A Spanish club's formal name takes a `Real` that its everyday name, if long enough, does without.
    const words =
        long.words[0] === 'real' && short.words[0] !== 'real' && short.words.length > 1 ? long.words.slice(1) : long.words;
    return (
        isOpeningOf(short.words, words) &&
        !words.slice(short.words.length).some(isClubWord) &&
        !hasMarkOfItsOwn(short, long) &&
        areCompatible(one, other)
    );
}

/** `Bitlis 1916` is not short for `Bitlis Ozguzeldere`, nor `MKK Dnepr` for `Dnepr Mogilev`: each name has what the other lacks. */
function hasMarkOfItsOwn({ numbers, form }: NameParts, long: NameParts): boolean {
    // Each language has legal forms of two letters, such as `NK`.
    const hasOwnInitials = form.length > 2 && !isLegalForm(form) && !occursIn(form, long.form + initialsOf(long.words));
    return hasOwnInitials || numbers.some((number) => !long.numbers.includes(number));
}

/** `Leeds` and `Leeds United FC`, as one source shortens what another writes out. */
export function isShortened(one: NameParts, other: NameParts): boolean {
    const [short, long] = byLength(one, other);
    return short.form === '' && isOpeningOf(short.words, long.words) && areCompatible(one, other);
}

/** `Man City` and `Manchester City FC`, or `Rennes` and `Stade Rennais`. Too loose to go by without other evidence. */
export function resemble(one: NameParts, other: NameParts): boolean {
    return isFoundIn(one, other) || isFoundIn(other, one);
}

function isFoundIn(short: NameParts, long: NameParts): boolean {
    if (short.words.length > long.words.length || !short.words.every((word) => hasWord(long, word, mayBeOneWord))) return false;
    const telling = short.words.every(isClubWord) ? short.words : short.words.filter((word) => !isClubWord(word));
    return telling.some((word) => hasWord(long, word, areOneWord)) && areCompatible(short, long);
}

function hasWord({ words, form }: NameParts, word: string, test: (one: string, other: string) => boolean): boolean {
    return words.some((candidate) => test(word, candidate)) || form.includes(word);
}

/** `A.` may be `Austria`, and `Ath` may be `Atlético`. */
function mayBeOneWord(one: string, other: string): boolean {
    return sharedStart(one, other) >= Math.min(2, one.length, other.length) || areOneWord(one, other);
}

/** `CD Tolima` and `Deportes Tolima`, or `SL Benfica` and `Sport Lisboa e Benfica`. */
export function spellsOutInitials(one: NameParts, other: NameParts): boolean {
    const [short, long] = byLength(one, other);
    const spelt = long.words.filter((word) => !short.words.includes(word));
    return (
        short.words.length > 0 &&
        short.words.length + spelt.length === long.words.length &&
        // The `c` is for `Club`, which names take or leave unless it is a Football Club.
        [short.form, short.form.replace(/(?<!f)c/, '')].includes(initialsOf(spelt)) &&
        (spelt.length > 1 || (spelt.length === 1 && [...spelt, ...short.words].some(isClubWord))) &&
        one.squad === other.squad
    );
}

/** `Santa Fe` and `Independiente Santa Fe`, or `RB Salzburg` and `FC Red Bull Salzburg`, but not `OFK Beograd` and `Partizan Beograd`. */
export function endsFullName(one: NameParts, other: NameParts): boolean {
    const [short, long] = byLength(one, other);
    const opening = long.words.slice(0, long.words.length - short.words.length);
    return (
        short.words.length > 0 &&
        short.words.every((word, position) => word === long.words[opening.length + position]) &&
        ['', initialsOf(opening)].includes(short.form) &&
        one.squad === other.squad
    );
}

/** The legal forms `UD` and `CD` clash, as do the states `SP` and `RJ`. `FC` and `AFC` do not, and nor does a name with neither. */
export function haveClashingMarks(one: NameParts, other: NameParts): boolean {
    return areClashing(one.form, other.form) || areClashing(one.state, other.state);
}

function areClashing(one: string, other: string): boolean {
    return !occursIn(one, other) && !occursIn(other, one);
}

function initialsOf(words: string[]): string {
    return words.map((word) => word[0]).join('');
}

function areOneWord(one: string, other: string): boolean {
    const shortest = Math.min(one.length, other.length);
    const sameEnding = shortest >= 7 && (one.endsWith(other.slice(1)) || other.endsWith(one.slice(1)));
    return (
        one === other ||
        sharedStart(one, other) >= Math.max(3, Math.min(4, shortest)) ||
        sameEnding ||
        (shortest >= 6 && areSpeltAlike(one, other))
    );
}

/** `Sumqayit` and `Sumgayit`, or `Soliman` and `Slimane`: other alphabets are put into Latin letters in several ways. */
function areSpeltAlike(one: string, other: string): boolean {
    const start = sharedStart(one, other);
    if (start === 0) return false;
    const [consonants, otherConsonants] = [one, other].map((word) => word.replace(/[aeiou]/g, ''));
    return one.slice(start + 1) === other.slice(start + 1) || (consonants.length >= 4 && consonants === otherConsonants);
}

function areCompatible(one: NameParts, other: NameParts): boolean {
    const numbersAgree =
        one.numbers.length === 0 || other.numbers.length === 0 || one.numbers.some((number) => other.numbers.includes(number));
    return one.squad === other.squad && numbersAgree && !haveClashingMarks(one, other);
}

/** Whether the letters all occur in order, as `fc` does in `afc`. */
function occursIn(letters: string, text: string): boolean {
    let found = 0;
    for (const letter of text) if (letter === letters[found]) found++;
    return found === letters.length;
}

function isOpeningOf(opening: string[], words: string[]): boolean {
    return !opening.every(isClubWord) && opening.every((word, position) => word === words[position]);
}

function sharedStart(one: string, other: string): number {
    let length = 0;
    while (length < one.length && one[length] === other[length]) length++;
    return length;
}

function byLength(one: NameParts, other: NameParts): [NameParts, NameParts] {
    return one.words.length <= other.words.length ? [one, other] : [other, one];
}
