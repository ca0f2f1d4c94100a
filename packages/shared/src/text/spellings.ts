const MOST_SPELLINGS = 27;

/** Each line is one name as sources and fans write it, folded. Typing any of them finds the others. */
const SAME_NAMES: readonly (readonly string[])[] = [
    ['united', 'utd'],
    ['saint', 'st.', 'st'],
    ['manchester', 'man'],
    ['tottenham', 'spurs'],
    ['wolverhampton', 'wolves'],
    ['nottingham', "nott'm", 'nottm'],
    ['west bromwich', 'west brom', 'wba'],
    ['queens park rangers', 'qpr'],
    ['sheffield', 'sheff'],
    ['wednesday', 'weds'],
    ['heart of midlothian', 'hearts'],
    ['hibernian', 'hibs'],
    ['barcelona', 'barca'],
    ['atletico', 'atleti', 'atl.', 'ath'],
    ['athletic club', 'athletic bilbao', 'ath bilbao'],
    ['espanyol', 'espanol'],
    ['sevilla', 'seville'],
    ['internazionale', 'inter milan', 'inter'],
    ['juventus', 'juve'],
    ['napoli', 'naples', 'neapel'],
    ['munchen', 'muenchen', 'munich', 'munih', 'munique'],
    ['koln', 'koeln', 'cologne', 'colonia'],
    ['nurnberg', 'nuernberg', 'nuremberg'],
    ['monchengladbach', "m'gladbach", 'gladbach'],
    ['dortmund', 'bvb'],
    ['hamburg', 'hsv'],
    ['eintracht', 'ein'],
    ['paris saint-germain', 'paris saint germain', 'paris sg', 'psg'],
    ['sporting clube de portugal', 'sporting cp', 'sporting lisbon', 'sp lisbon'],
    ['kobenhavn', 'copenhagen', 'kopenhagen'],
    ['crvena zvezda', 'red star', 'roter stern'],
    ['praha', 'prague', 'prag'],
    ['wien', 'vienna'],
    ['kyiv', 'kiev', 'kiew'],
    ['olympiacos', 'olympiakos'],
    ['los angeles', 'l.a.'],
    ['new york', 'ny'],
];

/** A folded query, and the same with each name in it spelt its other ways. */
export function spellingsOf(query: string): string[] {
    let spellings = [` ${query} `];
    for (const names of SAME_NAMES) {
        const typed = names.find((name) => ` ${query} `.includes(` ${name} `));
        if (!typed) continue;
        const others = names.filter((name) => name !== typed);
        const respelt = spellings.flatMap((spelling) => others.map((name) => spelling.replace(` ${typed} `, ` ${name} `)));
        // No club's name has more than three such parts, and each multiplies the spellings.
        spellings = [...spellings, ...respelt].slice(0, MOST_SPELLINGS);
    }
    return spellings.map((spelling) => spelling.trim());
}
