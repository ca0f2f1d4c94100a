import { csvReader } from './csvReader';
import { readMatches } from './matches';

/** football-data.co.uk's main, extra and fixtures layouts. Its times are the UK's, in every country. */
export const footballDataCoUk = csvReader({
    layout: 'matches',
    kind: 'football-data.co.uk',
    markedBy: [
        ['Div', 'HomeTeam'],
        ['Div', 'HT', 'AT'],
        ['Country', 'League', 'Home', 'HG', 'Res'],
        ['Country', 'League', 'Home', 'PSH'],
    ],
    read: (rows, builder, header) => readMatches(rows, builder, header, { timeZone: 'Europe/London', namesSeasonsInFull: true }),
});
