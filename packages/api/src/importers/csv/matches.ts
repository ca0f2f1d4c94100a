import type { MatchFigure } from '@football-filter/shared';
import { type CatalogueLeague, countryNamed } from '../../catalogue';
import type { TeamName } from '../../ingest/records';
import { memoize } from '../../utils/memoize';
import type { Note, BatchBuilder } from '../BatchBuilder';
import { UnreadableFile } from '../errors';
import { isBlank, orMissing, readFigure } from '../fields/figures';
import { readName, readTeamName } from '../fields/names';
import { isCalledOff, type Outcome, readOutcome, readScore, type Score } from '../fields/outcome';
import { readRound } from '../fields/rounds';
import { readSeason, type Season } from '../fields/seasons';
import { MatchList } from '../MatchList';
import { kickoffReader } from './kickoffColumns';
import { leagueFinder } from './leagueColumn';
import type { Header, Row } from './table';

const OPTIONAL_FIGURES = Object.entries({
    homeGoalsHT: 'home half-time goals',
    awayGoalsHT: 'away half-time goals',
    homeCorners: 'home corners',
    awayCorners: 'away corners',
    homeYellowCards: 'home yellow cards',
    awayYellowCards: 'away yellow cards',
    homeRedCards: 'home red cards',
    awayRedCards: 'away red cards',
}) as [MatchFigure, string][];

const countryOf = memoize(countryNamed);

/** Who publishes a file, by the headings that only their files have. */
function sourceOf({ keys }: Header): string {
    const has = (...headings: string[]): boolean => headings.every((heading) => keys.includes(heading));
    if (has('div', 'hometeam') || has('div', 'ht', 'at') || has('country', 'league', 'home', 'hg', 'res')) return 'football-data';
    if (has('country', 'league', 'home', 'psh')) return 'football-data';
    if (has('homeident')) return 'schochastics';
    return has('matchnumber', 'roundnumber') ? 'fixturedownload' : 'csv';
}

/** Results under headings that are not known would pass for fixtures. */
function checkScoreColumns({ columns, keys, line }: Header): void {
    const [hasHome, hasAway] = ['homeGoals' in columns, 'awayGoals' in columns];
    const hasScore = hasHome || 'score' in columns || 'ending' in columns;
    if (hasHome !== hasAway || (!hasScore && keys.some((key) => /goal|score|gol|tore|buts/.test(key)))) {
        throw new UnreadableFile('the goals of both teams need known headings; name them home_goals and away_goals', line);
    }
}

export function readMatches(rows: Row[], builder: BatchBuilder, header: Header): void {
    checkScoreColumns(header);
    builder.batch.source = sourceOf(header);
    const leagueOf = leagueFinder(rows, builder);
    const kickoffOf = kickoffReader(rows, header, builder);
    const matches = new MatchList();

    for (const row of rows) {
        builder.line(row.line, (note) => {
            const [home, away] = [teamOf(row, 'home'), teamOf(row, 'away')];
            const league = leagueOf(row);
            matches.add(league, seasonOf(row, league, builder, note), {
                line: row.line,
                home,
                away,
                referee: isBlank(row.get('referee')) ? null : orMissing(() => readName(row.get('referee'), 'referee'), note),
                ...kickoffOf(row, league, note),
                ...readRound(`${row.get('stage')}, ${row.get('round')}`, league),
                ...outcomeOf(row, note),
            });
        });
    }
    builder.batch.matches = matches.records();
}

function teamOf(row: Row, side: 'home' | 'away'): TeamName {
    const team: TeamName = { name: readTeamName(row.get(side), `${side} team`) };
    const [ident, country] = [row.get(`${side}Ident`), row.get(`${side}Country`)];
    if (!isBlank(ident)) team.ident = readName(ident, `${side} team`);
    if (country !== '') team.countryCode = countryOf(country);
    return team;
}

/** `undefined` leaves the season to the dates. So does a lone year in a league of split seasons, as it may be either of the two. */
function seasonOf(row: Row, league: CatalogueLeague, { batch }: BatchBuilder, note: Note): Season | undefined {
    const season = isBlank(row.get('season')) ? null : orMissing(() => readSeason(row.get('season')), note);
    const isHalfNamed = season?.kind === 'calendar' && league.seasonKind === 'split' && batch.source !== 'football-data';
    return season && !isHalfNamed ? season : undefined;
}

function outcomeOf(row: Row, note: Note): Outcome {
    // `Postponed` or `P-P` often stands in the place of the score.
    const wordForScore = [row.get('score'), row.get('homeGoals')].find(isCalledOff);
    if (wordForScore) return readOutcome({ figures: {} }, wordForScore, note);

    const score = scoreOf(row);
    if (!isBlank(row.get('halfTimeScore'))) {
        const halfTime = orMissing(() => readScore(row.get('halfTimeScore').replace(/^\(|\)$/g, '')).figures, note);
        Object.assign(score.figures, { homeGoalsHT: halfTime?.homeGoals ?? null, awayGoalsHT: halfTime?.awayGoals ?? null });
    }
    for (const [figure, label] of OPTIONAL_FIGURES) {
        if (row.get(figure) !== '') score.figures[figure] = orMissing(() => readFigure(row.get(figure), label), note);
    }
    return readOutcome(score, row.get('status') || (/\d/.test(row.get('ending')) ? '' : row.get('ending')), note);
}

function scoreOf(row: Row): Score {
    if (!isBlank(row.get('homeGoals')) || !isBlank(row.get('awayGoals'))) {
        return {
            figures: {
                homeGoals: readFigure(row.get('homeGoals'), 'home goals'),
                awayGoals: readFigure(row.get('awayGoals'), 'away goals'),
            },
        };
    }
    const written = row.get('score') || (/\d/.test(row.get('ending')) ? row.get('ending') : '');
    return readScore(/^vs?\.?$/i.test(written) ? '' : written);
}
