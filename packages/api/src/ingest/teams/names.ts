import { foldText } from '@football-filter/shared';

/** `FC Bayern München II 1900` is the form `fc`, the words `bayern munchen`, the squad `reserve` and the number `1900`. */
export interface NameParts {
    words: string[];
    /** The initials of the club's legal form, run together. */
    form: string;
    numbers: string[];
    /** Empty for a men's first team. */
    squad: string;
    /** The `SP` of `Mirassol SP`, with which Brazil tells namesakes apart. Empty where the name has none. */
    state: string;
}

const wordSet = (words: string): Set<string> => new Set(words.split(' '));

const FILLERS = wordSet(
    `al and balompie calcio club clube da de del di do dos e el fodbold foot football fotball futbol futebol la le of the`
);
const FORMS = wordSet('ac afc bk cd fc if sc sk sv ud vfb vfl vfr spvgg tus');

/** Words that tell a town's clubs from each other, and so say nothing by themselves. */
const CLUB_WORDS = wordSet(
    'albion athletic atletic atletico borough city county deportes deportivo dinamo dynamo fortuna inter juniors lokomotiv nacional north olympique ' +
        'racing rangers real rovers south spartak sport sporting stade town union united wanderers wednesday'
);

const SQUADS = new Map(
    Object.entries({
        reserve: '2 academy amateure b castilla futuro gen ii j jong promesas res reserve reserves tff',
        amateur: 'am zaterdag',
        third: '3 c iii',
        women: 'damer dames femenil femenino feminin feminines feminino femminile frauen kvinner ladies vrouwen w wfc women womens',
        youth: 'primavera youth',
    }).flatMap(([squad, words]) => words.split(' ').map((word) => [word, squad] as const))
);
const AGE_GROUP = /^u\d\d$/;

/** Without Acre and Santa Catarina, whose `AC` and `SC` are also legal forms. */
const BRAZILIAN_STATE = /[ -](AL|A[MP]|BA|CE|DF|ES|GO|M[AGST]|P[ABEIR]|R[JNORS]|S[EP]|TO)$/;
const VARIANTS = new Map(Object.entries({ cf: 'fc', fk: 'fc', saint: 'st', sankt: 'st', utd: 'united' }));

/** A name without case, accents or punctuation. */
export function spellingKey(name: string): string {
    return tokensOf(foldText(name)).join(' ');
}

export function isLegalForm(initials: string): boolean {
    return FORMS.has(initials);
}

export function isClubWord(word: string): boolean {
    return CLUB_WORDS.has(word);
}

/** `category` is that of the team's competition, which says what the name need not: `Chelsea` in a women's league is `Chelsea W`. */
export function readNameParts(fullName: string, region: string, category: string): NameParts {
    const [name, state = ''] = region === 'BR' ? fullName.split(BRAZILIAN_STATE) : [fullName];
    const marks = new Set(category.split(' ').filter(Boolean));
    const parts: NameParts = { words: [], form: '', numbers: [], squad: '', state };
    const initials: string[] = [];
    // In a name that is all capitals, capitals mark nothing.
    const mixedCase = /\p{Ll}/u.test(name);

    tokensOf(name).forEach((written, position) => {
        const folded = foldText(written);
        const token = VARIANTS.get(folded) ?? folded;
        const squad = position > 0 || token === 'jong' ? SQUADS.get(token) : undefined;
        if (squad || AGE_GROUP.test(token)) marks.add(squad ?? token);
        else if (/^\d+$/.test(token)) parts.numbers.push(token);
        else if (FORMS.has(token) || (mixedCase && /^\p{Lu}{2,5}$/u.test(written))) initials.push(token);
        else if (!FILLERS.has(token)) parts.words.push(token);
    });

    // `PSV` and `AIK FC` have nothing but initials to go by.
    if (parts.words.length === 0) parts.words = initials.filter((token) => !FORMS.has(token));
    parts.form = initials.filter((token) => !parts.words.includes(token)).join('');
    parts.squad = squadOf(marks);
    return parts;
}

/** An age group says more than that a side is a youth or a reserve one. */
function squadOf(marks: Set<string>): string {
    const hasAge = [...marks].some((mark) => AGE_GROUP.test(mark));
    return [...marks]
        .filter((mark) => !hasAge || !['youth', 'reserve'].includes(mark))
        .sort()
        .join(' ');
}

function tokensOf(name: string): string[] {
    // `F.C.` and `Nott'm` are one word each, and `St.Pauli` is two.
    const joined = name.normalize('NFC').replace(/(?<=(?<![\p{L}\p{N}])\p{L})\.(?=\p{L}(?!\p{L}))|['’]/gu, '');
    return joined.match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}
