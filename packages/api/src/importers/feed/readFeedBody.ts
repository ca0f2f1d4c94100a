import type { CatalogueLeague } from '../../catalogue';
import type { Batch } from '../../ingest/records';
import { BatchBuilder } from '../BatchBuilder';
import { openContent } from '../Content';
import { UnreadableFile } from '../errors';
import { kickoffOf } from '../fields/kickoff';
import { readSeason } from '../fields/seasons';
import { MatchList } from '../MatchList';
import { REPLY_READERS } from '../registry';
import { type FeedMatch, feedSchema } from './feedSchema';

export const MAX_FEED_BYTES = 5 * 1024 * 1024;
const MOST_FAULTS_LISTED = 10;

/**
 * Reads the body of a feed call, in our own form or as a provider's reply, or throws `UnreadableFile`.
 * A record's line is its place in the body. A bad entry of a reply gets a remark, while a bad match in our form fails the call.
 */
export function readFeedBody(bytes: Uint8Array, now: number, storedLeagues: readonly CatalogueLeague[] = []): Batch {
    const content = openContent('', bytes);
    if (content.json === undefined) throw new UnreadableFile('it is not a JSON object');

    const builder = new BatchBuilder('feed', { path: '', options: {}, now, storedLeagues });
    const reader = REPLY_READERS.find((candidate) => candidate.recognises(content));
    if (reader) reader.read(content, builder);
    else readOwnForm(content.json, builder);
    return builder.finish();
}

function readOwnForm(json: unknown, builder: BatchBuilder): void {
    const { data, error } = feedSchema.safeParse(json);
    if (error) throw refusal(error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`));

    const matches = new MatchList(builder);
    data.matches.forEach(({ leagueId, league: named, season, kickoff, ...match }: FeedMatch, index) => {
        const league = named ? builder.leagueNamed(named) : builder.leagueWithId(leagueId ?? '');
        if (!league) throw refusal([`matches.${index}.leagueId: expected a league id, such as eng.1`]);
        const start = kickoff.includes('T')
            ? { kickoff: Date.parse(kickoff), timeKnown: true }
            : kickoffOf(Date.parse(kickoff), null, league.timeZone);
        builder.line(index + 1, () => matches.add(league, readSeason(season), { ...match, ...start, line: index + 1 }));
    });
    matches.finish();
}

function refusal(faults: string[]): UnreadableFile {
    const unlisted = faults.length - MOST_FAULTS_LISTED;
    return new UnreadableFile(
        [...faults.slice(0, MOST_FAULTS_LISTED), ...(unlisted > 0 ? [`and ${unlisted} more`] : [])].join('; ')
    );
}
