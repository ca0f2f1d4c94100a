import { basename, dirname, parse } from 'node:path';
import { type CatalogueLeague, countryNamed, findLeague, leagueFor, leaguesNamed, likelyLeagues, readTitle } from '../../catalogue';
import type { CompetitionName } from '../../ingest/records';
import type { BatchBuilder } from '../BatchBuilder';
import { quoted, UnreadableFile } from '../errors';
import { SEASON_IN_TEXT } from './seasons';

const LONGEST_NAME = 120;
const MOST_WORDS_IN_A_COUNTRY = 5;
/** Words of a file's name that are no part of its league's. */
const FILE_WORDS =
    /\b(?:all|matches|fixtures|results|players|scorers|stats|data|export|season|latest|copy|utc)\b|\(\d+\)|\b\d{4}\b/gi;

export function leaguesTitled(title: string): readonly CatalogueLeague[] {
    return leaguesNamed(title.slice(0, LONGEST_NAME).replace(SEASON_IN_TEXT, ''));
}

/** `Faroe Islands Premier League` as a country and a name. Codes are not taken for countries: `my` and `can` are words too. */
export function competitionTitled(title: string): CompetitionName | undefined {
    const words =
        title
            .slice(0, LONGEST_NAME)
            .replace(SEASON_IN_TEXT, '')
            .match(/[^\s|:,]+/g) ?? [];
    for (let length = Math.min(MOST_WORDS_IN_A_COUNTRY, words.length); length > 0; length--) {
        const [country, name] = [
            words.slice(0, length).join(' '),
            words
                .slice(length)
                .join(' ')
                .replace(/^[-– ]+/, ''),
        ];
        const countryCode = country.length > 3 || /^(?:usa|uae)$/i.test(country) ? countryNamed(country) : undefined;
        if (countryCode) return /\p{L}/u.test(name) ? { name, countryCode } : undefined;
    }
    return undefined;
}

/** A file's name without its season and words such as `matches`. */
function titleOfFile(path: string): string {
    const name = parse(path).name.replace(/^\d-/, '').replace(SEASON_IN_TEXT, '');
    return name.replace(/[_-]/g, ' ').replace(FILE_WORDS, '').replace(/\s+/g, ' ').trim();
}

/** `RUSSIA_FNL_all.csv`, or `england-premier-league-matches-2018-to-2019-stats.csv`. */
export function competitionOfPath(path: string): CompetitionName | undefined {
    return competitionTitled(titleOfFile(path));
}

/** From `2024-25_al1.txt`, `epl-2026-27-UTC.csv` or `england/2024-25/1-premierleague.txt`. */
function leaguesOfPath(path: string): readonly CatalogueLeague[] {
    const name = titleOfFile(path);
    const folder = dirname(path);
    const country = basename(SEASON_IN_TEXT.test(basename(folder)) ? dirname(folder) : folder);
    const inCountry = leaguesTitled(`${country} ${name}`);
    if (inCountry.length > 0 && /\p{L}/u.test(name)) return inCountry;

    // `BRA.csv` is of Brazil's top division, as `Brazil.csv` is.
    const countryCode = /^[A-Z]{3}$/.test(name) ? countryNamed(name) : undefined;
    const titled = leaguesTitled(name);
    return titled.length === 0 && countryCode
        ? [leagueFor({ name, countryCode, tier: 1 })].filter(({ id }) => findLeague(id))
        : titled;
}

/** What `--league` names, if it is given. */
export function chosenLeague(builder: BatchBuilder): CatalogueLeague | undefined {
    const { league: text } = builder.context.options;
    if (text === undefined) return undefined;

    const titled = leaguesTitled(text);
    const competition = competitionTitled(text);
    const league =
        builder.leagueWithId(text) ?? (titled.length === 1 ? titled[0] : competition && builder.leagueNamed(competition));
    if (league) return league;
    throw new UnreadableFile(`--league ${quoted(text)} is no known league; ${howToName(text)}`);
}

/** The league that a file names beyond doubt. `--league` may agree with it, but not overrule it. */
export function unlessOverruled(league: CatalogueLeague, title: string, builder: BatchBuilder): CatalogueLeague {
    const chosen = chosenLeague(builder);
    if (!chosen || chosen.id === league.id) return league;
    throw new UnreadableFile(`it is about ${league.id} (${quoted(title)}), but --league says ${chosen.id}`);
}

/** The league of a file that is about one: from its own words, else `--league`, else its name. */
export function leagueOfFile(title: string, builder: BatchBuilder): CatalogueLeague {
    const { path } = builder.context;
    const titled = leaguesTitled(title);
    if (titled.length === 1) return unlessOverruled(titled[0], title, builder);
    const chosen = chosenLeague(builder);
    if (chosen) return chosen;

    const byTitle = titled.length === 0 ? competitionTitled(title) : undefined;
    const byPath = leaguesOfPath(path).filter((league) => titled.length === 0 || titled.includes(league));
    // A country's name stands for its top division only where nothing says more.
    const isPathVague = readTitle(title, '').category !== 'men' || (byTitle && countryNamed(titleOfFile(path)));
    if (byPath.length === 1 && !isPathVague) return byPath[0];

    const competition = byTitle ?? competitionOfPath(path);
    const league = competition && builder.leagueNamed(competition);
    if (league && (byTitle || title === '' || titled.includes(league))) return league;
    throw titled.length > 1 ? ambiguousLeague(title, titled) : unknownLeague(title, path);
}

export function ambiguousLeague(title: string, candidates: readonly CatalogueLeague[]): UnreadableFile {
    const examples = candidates.slice(0, 3).map((league) => league.id);
    return new UnreadableFile(
        `${quoted(title)} could be ${examples.join(', ')}${candidates.length > 3 ? ' and others' : ''}; say which with --league`
    );
}

export function unknownLeague(title: string, path: string): UnreadableFile {
    const cause = title === '' ? 'it does not name its league' : `the league ${quoted(title)} is unknown, and so is its country`;
    const nearestFolders = dirname(path).split(/[\\/]/).slice(-2);
    return new UnreadableFile(`${cause}; ${howToName([title, parse(path).name, ...nearestFolders].join(' '))}`);
}

function howToName(clues: string): string {
    const likely = likelyLeagues(clues.slice(0, 2 * LONGEST_NAME)).map(({ id, name }) => `--league ${id} for ${name}`);
    const general = '--league "COUNTRY NAME", with its country and its name';
    return likely.length > 0 ? `add ${likely.join(', ')}, or else ${general}` : `add --league ID, or ${general}`;
}
