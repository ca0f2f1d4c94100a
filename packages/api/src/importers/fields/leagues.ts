import { basename, dirname, parse } from 'node:path';
import { type CatalogueLeague, findLeague, leaguesNamed } from '../../catalogue';
import type { BatchBuilder } from '../BatchBuilder';
import { quoted, UnreadableFile } from '../errors';
import { SEASON_IN_TEXT } from './seasons';

const LONGEST_NAME = 200;

export function leaguesTitled(title: string): readonly CatalogueLeague[] {
    return leaguesNamed(title.slice(0, LONGEST_NAME).replace(SEASON_IN_TEXT, ''));
}

/** From `2024-25_al1.txt`, `epl-2026-27-UTC.csv` or `england/2024-25/1-premierleague.txt`. */
function leaguesOfPath(path: string): readonly CatalogueLeague[] {
    const name = parse(path).name.replace(/^\d-|[-_]UTC$/gi, '');
    const folder = dirname(path);
    const country = basename(SEASON_IN_TEXT.test(basename(folder)) ? dirname(folder) : folder);
    const inCountry = leaguesTitled(`${country} ${name}`);
    return inCountry.length > 0 && /\p{L}/u.test(name) ? inCountry : leaguesTitled(name);
}

export function ambiguousLeague(title: string, candidates: readonly CatalogueLeague[]): UnreadableFile {
    const examples = candidates.slice(0, 3).map((league) => league.id);
    return new UnreadableFile(
        `${quoted(title)} could be ${examples.join(', ')}${candidates.length > 3 ? ' and others' : ''}; say which with --league`
    );
}

/** The league of a file that is about one: from its own words, else `--league`, else its name. */
export function leagueOfFile(title: string, { path, options }: BatchBuilder): CatalogueLeague {
    const titled = leaguesTitled(title);
    const chosen = options.league === undefined ? undefined : findLeague(options.league);
    if (titled.length === 1 && chosen && chosen !== titled[0]) {
        throw new UnreadableFile(`it is about ${titled[0].id} (${quoted(title)}), but --league says ${chosen.id}`);
    }
    if (titled.length === 1) return titled[0];
    if (chosen) return chosen;

    const byPath = leaguesOfPath(path).filter((league) => titled.length === 0 || titled.includes(league));
    if (byPath.length === 1) return byPath[0];
    throw titled.length > 1 ? ambiguousLeague(title, titled) : unknownLeague(title);
}

export function unknownLeague(title: string): UnreadableFile {
    const cause = title === '' ? 'it does not name its league' : `the league ${quoted(title)} is not in the catalogue`;
    return new UnreadableFile(`${cause}; name it with --league, such as --league eng.1`);
}
