import type { Queryable } from '../db/database';
import { distinct } from '../utils/collections';
import { checkBatch } from './checks';
import type { MatchChange, ReportedMatch } from './matches/match';
import { leagueIdsOf } from './matches/matches.store';
import { storeMatches } from './matches/storeMatches';
import type { Batch, LineRemark, MatchRecord, TeamName } from './records';
import { RefusedBatch, type IngestResult } from './report';
import { findPlayedSeasons, storeSquads } from './squads';
import { registerTeams } from './teams/register';
import { relabel } from './teams/relabel';
import { newSpelling, type Spelling } from './teams/spelling';
import { saveAliases } from './teams/teams.store';

interface StoredBatch {
    result: IngestResult;
    changes: MatchChange[];
    changedLeagueIds: string[];
}

type Speller = (team: TeamName, leagueId: string) => string;

/** Checks the records, finds their teams, and merges them with what is stored. */
export async function storeBatch(database: Queryable, unchecked: Batch): Promise<StoredBatch> {
    const batch = checkBatch(unchecked);
    const { source, remarks } = batch;
    const spellings = new Map<string, Spelling>();
    const spell = spellerFor(source, spellings);

    const playedSeasons = await findPlayedSeasons(database, batch.players);
    const players = batch.players.map((player) => {
        const season = player.season ?? playedSeasons.get(player.leagueId);
        if (!season) throw new RefusedBatch(`The players have no season, and ${player.leagueId} has no matches to take it from.`);
        return { ...player, season, source, spellingId: spell(player.team, player.leagueId) };
    });
    const deductions = batch.deductions.map((row) => ({ ...row, source, spellingId: spell(row.team, row.leagueId) }));
    const named = batch.matches.map((record) => asReport(record, source, spell));
    const reports = withoutSelfPlay(named, (spellingId) => spellingId, remarks);

    const used = new Set(reports.flatMap((report) => [report.homeSpellingId, report.awaySpellingId]));
    [...players, ...deductions].forEach(({ spellingId }) => used.add(spellingId));
    const { teamIdOf, newTeams, moved } = await registerTeams(database, {
        spellings: [...used].map((id) => spellings.get(id)!),
        matches: reports,
        mentions: [...players, ...deductions],
        relistedCountries: await saveAliases(database, source, batch.aliases),
    });
    const relabelled = await relabel(database, moved);

    const matches = await storeMatches(database, withoutSelfPlay(reports, teamIdOf, remarks));
    const withTeam = <Row extends { spellingId: string }>(row: Row): Row & { teamId: string } => ({
        ...row,
        teamId: teamIdOf(row.spellingId),
    });
    const squads = await storeSquads(database, players.map(withTeam), deductions.map(withTeam));

    const added = matches.changes.filter(({ before }) => !before).length;
    const idsByLine = new Map(reports.map(({ line, id }) => [line, id]));
    return {
        result: {
            leagueIds: leagueIdsOf([...reports, ...players, ...deductions]),
            matches: { added, changed: matches.changes.length - added, unchanged: matches.unchanged },
            players: squads.players,
            deductions: squads.deductions,
            clubs: batch.aliases.length,
            newTeams,
            remarks: [...remarks, ...matches.remarks, ...squads.remarks].sort((one, other) => one.line - other.line),
            matchIds: unchecked.matches.map(({ line }) => idsByLine.get(line) || null),
        },
        changes: [...relabelled.changes, ...matches.changes],
        changedLeagueIds: distinct([
            ...relabelled.leagueIds,
            ...leagueIdsOf(matches.changes.map(({ after }) => after)),
            ...squads.changedLeagueIds,
        ]),
    };
}

/** Gives the id of a name's spelling, and collects the spellings. A name recurs in every round, so it is worked out once. */
function spellerFor(source: string, spellings: Map<string, Spelling>): Speller {
    const ids = new Map<string, string>();
    return (team, leagueId) => {
        const key = `${team.countryCode ?? leagueId}\n${team.ident ?? ''}\n${team.name}`;
        if (!ids.has(key)) {
            const spelling = newSpelling(team, leagueId, source);
            if (!spellings.has(spelling.id)) spellings.set(spelling.id, spelling);
            ids.set(key, spelling.id);
        }
        return ids.get(key)!;
    };
}

/** Ids are filled in as they are found. Fields that are added to an object one by one make it several times larger and slower. */
function asReport(record: MatchRecord, source: string, spell: Speller): ReportedMatch {
    return {
        id: '',
        homeTeamId: '',
        awayTeamId: '',
        homeSpellingId: spell(record.home, record.leagueId),
        awaySpellingId: spell(record.away, record.leagueId),
        source,
        credits: null,
        superseded: null,
        ...record,
    };
}

function withoutSelfPlay(
    reports: ReportedMatch[],
    identify: (spellingId: string) => string,
    remarks: LineRemark[]
): ReportedMatch[] {
    return reports.filter(({ line, homeSpellingId, awaySpellingId }) => {
        const selfPlay = identify(homeSpellingId) === identify(awaySpellingId);
        if (selfPlay) remarks.push({ line, reason: 'a team cannot play itself', skipped: true });
        return !selfPlay;
    });
}
