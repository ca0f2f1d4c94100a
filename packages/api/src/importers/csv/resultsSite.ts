import type { CatalogueLeague } from '../../catalogue';
import { memoize } from '../../utils/memoize';
import type { BatchBuilder } from '../BatchBuilder';
import { isBlank } from '../fields/figures';
import { unlessOverruled } from '../fields/leagues';
import { readCountry, readName } from '../fields/names';
import { seasonWithin } from '../fields/seasons';
import { csvReader } from './csvReader';
import { readMatches } from './matches';
import type { Row } from './table';

const CARDS = ['homeYellowCards', 'awayYellowCards', 'homeRedCards', 'awayRedCards'] as const;
const SEASON_AT_THE_END = /(?: (?:19|20)\d\d){1,2}$/;

/** Files taken from a results site: `Div` names the competition, and `League` gives its rank, as `ENGLAND 2` or `WOM SPAIN 1`. */
export const resultsSite = csvReader({
    layout: 'matches',
    markedBy: [['Country', 'Div', 'League', 'Home_Score']],
    read(rows, builder, header) {
        // The site lists a match's cards only where there were any. Corners show that it has the match's statistics.
        const cards = CARDS.filter((column) => column in header.columns);
        for (const row of rows.filter((candidate) => !isBlank(candidate.get('homeCorners')))) {
            for (const column of cards) if (isBlank(row.get(column))) row.set(column, '0');
        }
        readMatches(rows, builder, header, { leagueOf: leagueFinder(builder), namesSeasonsInFull: true });
    },
});

function leagueFinder(builder: BatchBuilder): (row: Row) => CatalogueLeague {
    const leagueOf = memoize((cells) => {
        const [country, title, rank, season] = cells.split('\0');
        const countryCode = readCountry(country);
        const name = readName(title.replace(SEASON_AT_THE_END, ''), 'league');
        const tier = /\D (\d)$/.exec(rank)?.[1];
        const league = builder.leagueNamed({
            name,
            countryCode,
            ...(tier && { tier: Number(tier), kind: 'league' }),
            ...(/ cup$/i.test(rank) && { kind: 'cup' }),
            ...(/^wom /i.test(rank) && { women: true }),
            seasonKind: seasonWithin(season)?.kind,
        });
        return unlessOverruled(league, name, builder);
    });
    return (row) => leagueOf([row.get('country'), row.get('league'), row.get('tier'), row.get('season')].join('\0'));
}
