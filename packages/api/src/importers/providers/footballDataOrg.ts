import { z } from 'zod';
import type { ProviderId, TeamName } from '../../ingest/records';
import type { BatchBuilder, Note } from '../BatchBuilder';
import { UnreadableLine } from '../errors';
import { kickoffOf } from '../fields/kickoff';
import { readCountry } from '../fields/names';
import { type Outcome, outcome, readOutcome } from '../fields/outcome';
import { readRound } from '../fields/rounds';
import { figuresOf, type Score } from '../fields/scores';
import { seasonBetween } from '../fields/seasons';
import { MatchList } from '../MatchList';
import type { Reader } from '../Reader';
import { eachEntry, entries, instant, providerName, providerReferee, providerTeam, scorePair } from './replies';

const team = z.object({ id: z.int().nullable(), name: z.string().nullable() });

const matchSchema = z.object({
    id: z.int(),
    area: z.object({ name: z.string() }),
    competition: z.object({ id: z.int(), name: z.string(), type: z.string().nullish() }),
    season: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }),
    utcDate: instant,
    lastUpdated: instant.nullish(),
    status: z.string().toUpperCase(),
    minute: z.coerce.number().int().min(1).max(150).nullable().catch(null),
    stage: z.string().nullish(),
    group: z.string().nullish(),
    matchday: z.int().nullish(),
    homeTeam: team,
    awayTeam: team,
    score: z.object({
        duration: z.string().nullish(),
        fullTime: scorePair,
        halfTime: scorePair,
        regularTime: scorePair,
        extraTime: scorePair,
        penalties: scorePair,
    }),
    referees: z.array(z.object({ name: z.string().nullish(), type: z.string().nullish() })).nullish(),
});
type Match = z.infer<typeof matchSchema>;

const isMatch = (entry: unknown): boolean => typeof entry === 'object' && entry !== null && 'utcDate' in entry;

/** A list of matches, which may be empty, or the reply about one match. */
const replySchema = z.union([
    z.object({ resultSet: z.object({}), matches: entries }).transform(({ matches }) => matches),
    z.object({ matches: entries.refine((matches) => isMatch(matches[0])) }).transform(({ matches }) => matches),
    z.custom(isMatch).transform((match) => [match]),
]);

const idOf = (id: number): ProviderId => `football-data.org:${id}`;

/** The matches of version 4 of football-data.org's API. */
export const footballDataOrg: Reader = {
    kind: 'football-data.org',
    recognises: ({ json }) => replySchema.safeParse(json).success,
    read: ({ json }, builder) => readMatches(replySchema.parse(json), builder),
};

function readMatches(list: unknown[], builder: BatchBuilder): void {
    const matches = new MatchList(builder);
    eachEntry(list, matchSchema, builder, (match, line, note) => {
        const { competition, utcDate } = match;
        const season = seasonBetween(match.season.startDate, match.season.endDate);
        const league = builder.leagueNamed({
            name: providerName(competition.name, 'league'),
            countryCode: readCountry(match.area.name),
            providerId: idOf(competition.id),
            kind: competition.type?.includes('LEAGUE') ? 'league' : 'cup',
            seasonKind: season.kind,
        });
        // Until a match is `TIMED`, midnight stands for its day.
        const isDayOnly = match.status === 'SCHEDULED' && new Date(utcDate).toISOString().includes('T00:00');
        const round = [match.stage, match.group, match.matchday].filter(Boolean).join(', ').replaceAll('_', ' ');
        matches.add(league, season, {
            line,
            providerId: idOf(match.id),
            updatedAt: match.lastUpdated ?? undefined,
            home: teamOf(match.homeTeam),
            away: teamOf(match.awayTeam),
            referee: providerReferee(match.referees?.find(({ type }) => type === 'REFEREE')?.name, note),
            ...(isDayOnly ? kickoffOf(utcDate, null, league.timeZone) : { kickoff: utcDate, timeKnown: true }),
            ...readRound(round, league),
            ...outcomeOf(match, note),
        });
    });
    matches.finish();
}

function teamOf({ id, name }: Match['homeTeam']): TeamName {
    if (id === null || name === null) throw new UnreadableLine('a team is not known yet');
    return providerTeam(idOf(id), name);
}

function outcomeOf({ status, minute, score }: Match, note: Note): Outcome {
    const { fullTime, halfTime } = score;
    if (status === 'PAUSED') return outcome('halftime', figuresOf({ Goals: fullTime, GoalsHT: halfTime }));
    if (/^(IN_PLAY|LIVE|EXTRA_TIME|PENALTY_SHOOTOUT)$/.test(status)) return outcome('live', figuresOf({ Goals: fullTime }), minute);
    return readOutcome(scoreOf(score), status, note);
}

/** `fullTime` includes extra time and the shoot-out. `extraTime` has only the goals scored in it. */
function scoreOf({ duration, fullTime, halfTime, regularTime, extraTime, penalties }: Match['score']): Score {
    if (!duration || duration === 'REGULAR') return { figures: figuresOf({ Goals: fullTime, GoalsHT: halfTime }) };

    const beforeShootOut =
        regularTime && extraTime
            ? regularTime.map((goals, side) => goals + extraTime[side])
            : fullTime?.map((goals, side) => goals - (penalties?.[side] ?? 0));
    const hasExtraTime = duration === 'EXTRA_TIME' || extraTime !== undefined || (!regularTime && penalties !== undefined);
    return {
        figures: figuresOf({
            Goals: regularTime ?? (extraTime && beforeShootOut?.map((goals, side) => goals - extraTime[side])),
            GoalsHT: halfTime,
            GoalsAET: hasExtraTime ? beforeShootOut : undefined,
            ShootOut: penalties,
        }),
        extraTime: true,
    };
}
