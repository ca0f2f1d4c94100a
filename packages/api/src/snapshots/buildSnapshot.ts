import {
    compareText,
    currentStage,
    figureColumns,
    historyCutoff,
    MATCH_STATUSES,
    meetingsCutoff,
    MINUTE,
    SNAPSHOT_FORMAT,
    standingsOf,
    type Snapshot,
    type Team,
} from '@football-filter/shared';
import { formatOf, type CatalogueLeague } from '../catalogue';
import { distinct, groupBy } from '../utils/collections';
import type { LeagueMatch, LeagueRecords } from './leagueSource';
import { handoversOf, phaseOf } from './phases';
import { listReferees } from './referees';
import { rewind, withoutLiveScore } from './rewind';
import { StageList } from './stages/StageList';
import { teamsOf } from './stages/teamsOf';

/** Raise it whenever the same records would give another snapshot, so that stored ones are built again. */
export const BUILDER_VERSION = 3;

/** The moment and the kind of data that a snapshot is asked for. */
export interface BuildContext {
    now: number;
    sample: boolean;
    /** The matches from `now` on count as not yet played. */
    rewound?: boolean;
}

interface BuiltSnapshot {
    snapshot: Snapshot;
    /** The times at which another season or stage takes over, with no change to the records. */
    handovers: number[];
}

/** In order of first match, so that a new team moves no other, which keeps partial downloads small. */
function listTeams(leagueId: string, matches: LeagueMatch[], others: string[], { teams }: LeagueRecords): Team[] {
    const byId = new Map(teams.map((team) => [team.id, team]));
    return distinct([...teamsOf(matches), ...others.sort()]).map((id) => {
        const { name, spellings } = byId.get(id)!;
        return { id, name, leagueId, spellings: spellings.filter((spelling) => spelling !== name).sort() };
    });
}

/** The records must have a match. Their order makes no difference. */
export function buildSnapshot(league: CatalogueLeague, records: LeagueRecords, context: BuildContext): BuiltSnapshot {
    const { id, name, countryCode, kind } = league;
    const { now, sample, rewound = false } = context;
    const known = (rewound ? rewind(records.matches, now) : records.matches)
        .map(withoutLiveScore)
        .sort((one, other) => one.kickoff - other.kickoff || compareText(one.id, other.id));

    const bySeason = groupBy(known, (match) => match.season);
    const labels = [...bySeason.keys()].sort();
    const seasonHandovers = handoversOf(labels.map((label) => phaseOf(bySeason.get(label)!)));
    const season = labels[seasonHandovers.findLastIndex((handover) => handover <= now) + 1];
    const withTables = labels.filter((label) => label === season || bySeason.get(label)!.at(-1)!.kickoff >= historyCutoff(now));

    const oldest = meetingsCutoff(now);
    const matches = known.filter((match) => match.kickoff >= oldest || withTables.includes(match.season));
    const seasons = distinct(matches.map((match) => match.season)).sort();
    const published = records.publishedTables
        .filter((table) => withTables.includes(table.season))
        .sort((one, other) => compareText(`${one.stage} ${one.group}`, `${other.stage} ${other.group}`));
    const players = records.players
        .filter((player) => player.season === season)
        .sort((one, other) => compareText(one.teamId, other.teamId) || compareText(one.name, other.name));

    const withoutMatches = [...players, ...published.flatMap(({ rows }) => rows)].map(({ teamId }) => teamId);
    const teams = listTeams(id, matches, withoutMatches, records);
    const teamIds = teams.map((team) => team.id);
    const positions = new Map(teamIds.map((teamId, position) => [teamId, position]));
    const { referees, positions: refereePositions } = listReferees(countryCode, matches, season);

    const stageList = new StageList(league, { ids: teamIds, names: teams.map((team) => team.name), positions }, rewound);
    for (const label of withTables) {
        stageList.addSeason({
            season: seasons.indexOf(label),
            // The sample world's leagues are all plain round robins.
            format: sample ? undefined : formatOf(id, label),
            matches: bySeason.get(label)!,
            deductions: records.deductions.filter((deduction) => deduction.season === label),
            published: published.filter((table) => table.season === label),
        });
    }
    const { stages, stageOf } = stageList;
    const current = currentStage(stages, seasons.indexOf(season), now / MINUTE);

    const snapshot: Snapshot = {
        format: SNAPSHOT_FORMAT,
        sample,
        league: { id, name, countryCode, season, kind, stage: stages[current]?.name ?? null },
        seasons,
        stages,
        standingsStage: current < 0 ? null : current,
        teams,
        standings: standingsOf(stages[current]?.tables ?? [], id, teamIds),
        referees,
        matches: {
            id: matches.map((match) => match.id),
            kickoff: matches.map((match) => Math.floor(match.kickoff / MINUTE)),
            timeKnown: matches.map((match) => (match.timeKnown ? 1 : 0)),
            inSeason: matches.map((match) => (match.season === season ? 1 : 0)),
            season: matches.map((match) => seasons.indexOf(match.season)),
            stage: matches.map((match) => stageOf.get(match) ?? null),
            home: matches.map((match) => positions.get(match.home)!),
            away: matches.map((match) => positions.get(match.away)!),
            status: matches.map((match) => MATCH_STATUSES.indexOf(match.status)),
            referee: matches.map((match) => refereePositions.get(match.referee) ?? null),
            ...figureColumns((figure) => matches.map((match) => match[figure])),
        },
        players: {
            name: players.map((player) => player.name),
            team: players.map((player) => positions.get(player.teamId)!),
            goals: players.map((player) => player.goals),
            assists: players.map((player) => player.assists),
            yellowCards: players.map((player) => player.yellowCards),
        },
    };
    const stageHandovers = stages.flatMap(({ currentFrom }) => (currentFrom ? currentFrom * MINUTE : []));
    return { snapshot, handovers: [...seasonHandovers, ...stageHandovers] };
}
