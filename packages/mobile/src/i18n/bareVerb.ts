const BARE_FORMS: Record<string, string> = {
    'both scored and conceded': 'both score and concede',
    conceded: 'concede',
    drew: 'draw',
    dropped: 'drop',
    failed: 'fail',
    had: 'have',
    kept: 'keep',
    lost: 'lose',
    received: 'receive',
    recovered: 'recover',
    saw: 'see',
    scored: 'score',
    took: 'take',
    won: 'win',
};

const LEADING_VERB = new RegExp(`^(${Object.keys(BARE_FORMS).join('|')})`);

/** English alone changes a verb to negate it: "kept a clean sheet", but "did not keep a clean sheet". */
export function withBareVerb(clause: string): string {
    return clause.replace(LEADING_VERB, (verb) => BARE_FORMS[verb]);
}
