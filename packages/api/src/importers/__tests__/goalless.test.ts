import { read } from './support';

const DAYS = [1, 2, 3, 4, 5, 6];

it.each([
    ['results in a file of goals', '', '', 'finished'],
    ['fixtures in a file of statistics', ',home_corners,away_corners', ',,', 'scheduled'],
])('takes the 0-0s that end a league’s rows for %s', (_, columns, cells, status) => {
    const rows = DAYS.map((day) => `eng.1,2026-11-0${day},Alder ${day},Birch ${day},0-0${cells}`);
    const { matches } = read([`league,date,home,away,score${columns}`, ...rows]);
    expect(matches.map((match) => match.status)).toEqual(DAYS.map(() => status));
});
