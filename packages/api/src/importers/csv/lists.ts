import { basename } from 'node:path';
import type { CatalogueLeague } from '../../catalogue';
import type { BatchBuilder } from '../BatchBuilder';
import { quoted, UnreadableLine } from '../errors';
import { isBlank, readOptionalFigure, wholeNumber } from '../fields/figures';
import { readCountry, readName, readTeamName } from '../fields/names';
import { readSeason, seasonLabel, seasonOfPath, seasonWithin } from '../fields/seasons';
import { csvReader } from './csvReader';
import { leagueFinder } from './leagueColumn';
import type { Row } from './table';

const MOST_POINTS_DEDUCTED = 200;
const ALIAS_SEPARATOR = /[|,;\n]/;

export const playerCsv = csvReader({ layout: 'players', read: readPlayers });
export const deductionCsv = csvReader({ layout: 'deductions', read: readDeductions });
export const aliasCsv = csvReader({ layout: 'aliases', read: readAliases });

/** With no dates to go by, a lone year could be either half of a split season. */
function seasonOf(row: Row, league: CatalogueLeague): string | undefined {
    if (isBlank(row.get('season'))) return undefined;
    const season = readSeason(row.get('season'));
    if (season.kind === 'calendar' && league.seasonKind === 'split') {
        throw new UnreadableLine(
            `seasons of ${league.id} span two years; write ${seasonLabel({ ...season, kind: 'split' })} or the like`
        );
    }
    return seasonLabel(season);
}

export function readPlayers(rows: Row[], builder: BatchBuilder): void {
    // A country column here is the player's own.
    const leagueOf = leagueFinder(rows, builder, () => '');
    const fileSeason = seasonWithin(basename(builder.context.path));
    for (const row of rows) {
        builder.line(row.line, (note) => {
            const [name, team] = [readName(row.get('player'), 'player'), { name: readTeamName(row.get('team')) }];
            const league = leagueOf(row);
            builder.batch.players.push({
                line: row.line,
                leagueId: league.id,
                season: seasonOf(row, league) ?? (fileSeason?.kind === league.seasonKind ? seasonLabel(fileSeason) : null),
                name,
                team,
                goals: readOptionalFigure(row.get('goals'), 'goals', note),
                assists: readOptionalFigure(row.get('assists'), 'assists', note),
                yellowCards: readOptionalFigure(row.get('yellowCards'), 'yellow cards', note),
            });
        });
    }
}

function readDeductions(rows: Row[], builder: BatchBuilder): void {
    const leagueOf = leagueFinder(rows, builder);
    const fileSeason = seasonOfPath(builder.context.path);
    for (const row of rows) {
        builder.line(row.line, () => {
            const team = { name: readTeamName(row.get('team')) };
            const league = leagueOf(row);
            const season = seasonOf(row, league) ?? (fileSeason?.kind === league.seasonKind ? seasonLabel(fileSeason) : undefined);
            if (!season) throw new UnreadableLine('the season is missing');
            builder.batch.deductions.push({ line: row.line, leagueId: league.id, season, team, points: pointsOf(row) });
        });
    }
}

function pointsOf(row: Row): number {
    const text = row.get('deducted') || row.get('points');
    const points = wholeNumber(text);
    if (points === undefined || Math.abs(points) > MOST_POINTS_DEDUCTED)
        throw new UnreadableLine(`${quoted(text)} is not a number of points`);
    if (points > 0 && row.get('deducted') === '') throw new UnreadableLine(`a deduction is negative: write -${points}`);
    return 0 - Math.abs(points);
}

function readAliases(rows: Row[], builder: BatchBuilder): void {
    const leagueOf = leagueFinder(rows, builder);
    for (const row of rows) {
        builder.line(row.line, () => {
            const name = readTeamName(row.get('team') || row.get('player'));
            const written = [row.get('alias'), ...row.extraCells]
                .flatMap((cell) => cell.split(ALIAS_SEPARATOR))
                .filter((alias) => alias.trim() !== '');
            if (written.length === 0) throw new UnreadableLine('the alias is missing');
            const aliases = written.map((alias) => readName(alias.trim(), 'alias'));
            const countryCode = row.get('country') === '' ? leagueOf(row).countryCode : readCountry(row.get('country'));
            builder.batch.aliases.push({ line: row.line, countryCode, name, aliases });
        });
    }
}
