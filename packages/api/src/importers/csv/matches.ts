import { type CatalogueLeague, countryNamed } from '../../catalogue';
import type { TeamName } from '../../ingest/records';
import { memoize } from '../../utils/memoize';
import type { BatchBuilder, Note } from '../BatchBuilder';
import { isBlank, orMissing } from '../fields/figures';
import { readName, readTaggedTeam } from '../fields/names';
import { outcome } from '../fields/outcome';
import { PLAY_OFF, readRound } from '../fields/rounds';
import { readSeason, type Season } from '../fields/seasons';
import { dropColumnsOfZeros } from '../fields/uncollected';
import { MatchList } from '../MatchList';
import { csvReader } from './csvReader';
import { kickoffReader } from './kickoffColumns';
import { leagueFinder } from './leagueColumn';
import { setAsideLeftoverRows } from './leftovers';
import { checkScoreColumns, outcomeReader } from './outcomeColumns';
import type { Header, Row } from './table';
import { mayBeUnplayed, reopenTrailingGoalless, UNPLAYED } from './unplayed';

/** How one publisher's files differ from any other CSV of matches. */
interface Dialect {
    /** The zone of all its times, whatever `--timezone` says. */
    timeZone?: string;
    /** A lone year is a calendar season. In other files it may be either half of a split one. */
    namesSeasonsInFull?: boolean;
    /** The season of the whole file. */
    season?: Season;
    leagueOf?: (row: Row) => CatalogueLeague;
}

/** Any CSV of matches, read by the names of its columns. */
export const matchCsv = csvReader({ layout: 'matches', read: readMatches });

const countryOf = memoize(countryNamed);

export function readMatches(rows: Row[], builder: BatchBuilder, header: Header, dialect: Dialect = {}): void {
    checkScoreColumns(header);
    const leagueOf = dialect.leagueOf ?? leagueFinder(rows, builder);
    const { kickoffOf, monthFirstDayOf } = kickoffReader(rows, header, builder, dialect.timeZone);
    const outcomeOf = outcomeReader(rows);
    const hasStatistics = 'homeCorners' in header.columns || 'homeShotsOnTarget' in header.columns;
    const matches = new MatchList(builder);

    for (const row of rows) {
        builder.line(row.line, (note) => {
            const league = leagueOf(row);
            const [home, away] = [teamOf(row, 'home', league), teamOf(row, 'away', league)];
            const kickoff = kickoffOf(row, league, note);
            let result = outcomeOf(row, note);
            if (hasStatistics && kickoff.kickoff > builder.context.now && mayBeUnplayed(result)) {
                result = outcome('scheduled');
                note(UNPLAYED);
            }
            // Only a knockout tie has extra time, though many files call a play-off by the name of its stage or group.
            const wasDecidedInExtraTime = Boolean(result.homeGoalsAET || result.awayGoalsAET) && result.homeShootOut === null;
            const round = wasDecidedInExtraTime ? PLAY_OFF : readRound(roundText(row), league);
            const referee = isBlank(row.get('referee')) ? null : orMissing(() => readName(row.get('referee'), 'referee'), note);
            const match = Object.assign(result, kickoff, round, { line: row.line, home, away, referee });
            matches.add(league, dialect.season ?? seasonOf(row, league, dialect, note), match, () => monthFirstDayOf(row));
        });
    }
    matches.finish();
    // Where a file gives only goals, a 0-0 has no other figure to lack.
    if (hasStatistics) {
        reopenTrailingGoalless(builder.batch);
        setAsideLeftoverRows(builder.batch);
    }
    dropColumnsOfZeros(builder.batch, (figure) => figure in header.columns);
}

function teamOf(row: Row, side: 'home' | 'away', league: CatalogueLeague): TeamName {
    const team = readTaggedTeam(row.get(side), `${side} team`, league);
    const [ident, country] = [row.get(`${side}Ident`), row.get(`${side}Country`)];
    if (!isBlank(ident)) team.ident = readName(ident, `${side} team`);
    if (country !== '') team.countryCode = countryOf(country);
    return team;
}

function roundText(row: Row): string {
    const group = row
        .get('group')
        .replace(/^(\w{1,2}|north|south|east|west)$/i, 'Group $1')
        .replace(/^\w+ern$/i, '$& Conference');
    return [row.get('stage'), group, row.get('round')].filter((part) => !isBlank(part)).join(', ');
}

/** `undefined` leaves the season to the dates. */
function seasonOf(row: Row, league: CatalogueLeague, { namesSeasonsInFull }: Dialect, note: Note): Season | undefined {
    const season = isBlank(row.get('season')) ? null : orMissing(() => readSeason(row.get('season')), note);
    const isHalfNamed = season?.kind === 'calendar' && league.seasonKind === 'split' && !namesSeasonsInFull;
    return season && !isHalfNamed ? season : undefined;
}
