const BARE_FORMS: Record<string, string> = {
    collected: 'collect',
    committed: 'commit',
    conceded: 'concede',
    created: 'create',
    drew: 'draw',
    dropped: 'drop',
    faced: 'face',
    failed: 'fail',
    had: 'have',
    kept: 'keep',
    led: 'lead',
    lost: 'lose',
    received: 'receive',
    recovered: 'recover',
    scored: 'score',
    took: 'take',
    trailed: 'trail',
    won: 'win',
};

const LEADING_VERB = new RegExp(`^(${Object.keys(BARE_FORMS).join('|')})`);

/** English alone changes a verb to negate it: "kept a clean sheet", but "did not keep a clean sheet". */
export function withBareVerb(clause: string): string {
    return clause.replace(LEADING_VERB, (verb) => BARE_FORMS[verb]);
}
