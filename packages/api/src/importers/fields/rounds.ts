import { STAGE_NAMES } from '@football-filter/shared';
import type { CatalogueLeague } from '../../catalogue';
import type { MatchRecord } from '../../ingest/records';
import { memoize } from '../../utils/memoize';

export type Round = Pick<MatchRecord, 'stage' | 'group' | 'playOff'>;

export const PLAY_OFF: Round = { stage: null, playOff: true };

const LONGEST_STAGE = 40;

const MATCHDAY_WORD = '(?:match ?(?:day|week)|game ?week|round|week|[gm]w|md|spieltag|runde|jornada|journée|giornata|rodada|hafta)';
const MATCHDAY = new RegExp(
    String.raw`\b${MATCHDAY_WORD} ?\d+\b.*|\b\d+(?:\.|st|nd|rd|th)? ?${MATCHDAY_WORD}.*|(?:^|[-,] )\d+(?:\.0)?$`,
    'i'
);
/** `Fecha 3` or `R3`: a numbered last part is a matchday, whatever it is called. */
const OTHER_MATCHDAY = /(?:^|,)[^,\d]*\d+\W*$/;
const KNOCKOUT = new RegExp(
    String.raw`play[- ]?(?:off|out|in)|\bfinal(?:e|es|s)?\b|(?:semi|quarter|halb|viertel)-?final|round of|last \d|\bplaces?\b(?! group)|` +
        String.raw`knockout|liguilla|abstieg|[cq]uadrangular|preliminary|qualifying|additional|all[- ]stars?|^league \w/\w$`,
    'i'
);
/** With a matchday these are groups of a second phase. Without one they are a tie or two. */
const DECIDER = /^(?:relegation|promotion|conference league|qualification)$/i;
const ORDINARY = /^(?:regular(?: season)?|(?:league|group)(?: phase| stage)?|main|season)?$/i;
const LEAGUE_PHASE = /\bleague (?:phase|stage)\b/i;

const LETTERED_GROUP = /\b(?:group|gruppe|groupe|grupo|girone|zone|zona|division|league) ([a-z]|[ivx]{2,4}|\d\d?)\b/i;
const REGIONAL_GROUP =
    /\b(?:group (?:north|south|east|west)|(?:eastern|western|northern|southern|central) conference)\b|^(?:north|south|east|west)$/i;

/** Stages that the app has a name for in every language. */
const STAGES: [RegExp, string][] = [
    [/^(?:torneo )?apertura$/i, STAGE_NAMES.apertura],
    [/^(?:torneo )?clausura$/i, STAGE_NAMES.clausura],
    [/^championship(?: round| group)?$/i, STAGE_NAMES.championshipGroup],
    [/^(?:(?:relegation|qualification)(?: round| group)?|kvalifikation)$/i, STAGE_NAMES.relegationGroup],
    [/^promotion(?: round| group)?$/i, STAGE_NAMES.promotionGroup],
    [/^(?:europe|conference league(?: round| group)?)$/i, STAGE_NAMES.europeanPlacesGroup],
    [/^placement(?: round| group)$/i, STAGE_NAMES.placementGroup],
    [/^(?:first|1st) (?:stage|phase)$|^phase (?:i|1)$/i, STAGE_NAMES.firstStage],
    [/^(?:second|2nd) (?:stage|phase)$|^phase (?:ii|2)$/i, STAGE_NAMES.secondStage],
];

/** What `Matchday 3`, `Clausura, Group A - 3` or `Playoffs, Final` means for the table. In a cup, only groups have one. */
export function readRound(text: string, league: Pick<CatalogueLeague, 'kind' | 'name'>): Round {
    const round = roundOf(text);
    // A regional league's rounds repeat its name: `Bayern Nord - 30`.
    if (round.stage !== null && !stageNamed(round.stage) && league.name.toLowerCase().endsWith(round.stage.toLowerCase())) {
        return { ...round, stage: null };
    }
    if (league.kind === 'league' || round.playOff) return round;
    if (LEAGUE_PHASE.test(text)) return { ...round, stage: STAGE_NAMES.leaguePhase };
    return round.group || /\bgroup\b/i.test(text) ? { ...round, stage: round.stage ?? STAGE_NAMES.groupStage } : PLAY_OFF;
}

const roundOf = memoize((text): Round => {
    const heading = trimmed(
        text
            .slice(0, 200)
            .replace(/[\s\p{C}]+/gu, ' ')
            .replace(/\p{Pd}/gu, '-')
    );
    if (KNOCKOUT.test(heading) || DECIDER.test(heading)) return PLAY_OFF;

    const [group, rest] = splitOffGroup(heading.replace(MATCHDAY, ''));
    const name = stageNamed(rest) ?? trimmed(MATCHDAY.test(heading) ? rest : rest.replace(OTHER_MATCHDAY, ''));
    const stage = ORDINARY.test(name) ? null : (stageNamed(name) ?? name.slice(0, LONGEST_STAGE));
    return { stage, ...(group && { group }), playOff: false };
});

/** `Group A` or `Eastern Conference`, and the rest of the heading. */
export function splitOffGroup(heading: string): [group: string | undefined, rest: string] {
    const [written, letter] = LETTERED_GROUP.exec(heading) ?? REGIONAL_GROUP.exec(trimmed(heading)) ?? [];
    if (written === undefined) return [undefined, trimmed(heading)];
    const group = letter ? `${/^league/i.test(written) ? 'League' : 'Group'} ${letter.toUpperCase()}` : capitalised(written);
    return [group, trimmed(heading.replace(written, ''))];
}

/** The app's name for a stage, where it has one. */
export function stageNamed(name: string): string | undefined {
    return STAGES.find(([pattern]) => pattern.test(name))?.[1];
}

/** Whether a line with no mark before it is the heading of a round. */
export function isRoundName(text: string): boolean {
    return MATCHDAY.test(text) || KNOCKOUT.test(text) || /^(?:group \w+|apertura|clausura)$/i.test(text);
}

function trimmed(text: string): string {
    return text.replace(/^[ ,|:-]+|[ ,|:-]+$/g, '');
}

function capitalised(text: string): string {
    return text.toLowerCase().replace(/\b\w/g, (letter) => letter.toUpperCase());
}
