import { rankAmong, searchFixtures } from '..';

test('a search wants every word, in any order', () => {
    const leagues = ['Süper Lig Türkiye', 'La Liga Spain'];
    const find = rankAmong(leagues, (name) => [name]);
    expect(find(' TURK  lig')).toEqual(['Süper Lig Türkiye']);
    expect(find('super spain')).toEqual([]);
    expect(find(' ')).toEqual(leagues);
});

test('no text is read before the first letter, and none again after it', () => {
    const namesOf = jest.fn((name: string) => [name]);
    const find = rankAmong(['Avon', 'Brent'], namesOf);
    find('');
    expect(namesOf).not.toHaveBeenCalled();
    expect(['n', 'nt'].map(find)).toEqual([['Avon', 'Brent'], ['Brent']]);
    expect(namesOf).toHaveBeenCalledTimes(2);
});

test('the best match comes first: the whole name, whole words, its start, the starts of words, then their insides', () => {
    const best = ['Inter', 'FC Inter Turku', 'Internacional', 'Club Internacional', 'Winterthur'];
    const find = rankAmong([...best].reverse(), (name) => [name]);
    expect(find('inter')).toEqual(best);
});

test.each([
    ['laliga', 'La Liga'],
    ['man utd', 'Manchester United FC'],
    ['manchester united', 'Man United'],
    ['spurs', 'Tottenham Hotspur'],
    ['bayern munich', 'FC Bayern München'],
    ['psg', 'Paris Saint-Germain FC'],
    ['saint pauli', 'FC St. Pauli'],
])('%s finds %s', (query, name) => {
    expect(rankAmong(['Arsenal', name], (item) => [item])(query)).toEqual([name]);
});

test('another spelling is not looked for inside words', () => {
    expect(rankAmong(['Mansfield', 'Man City', 'Getafe Germany'], (name) => [name])('manchester')).toEqual(['Man City']);
});

describe('fixtures', () => {
    const fixtures = [
        { home: 'Man United', away: 'Arsenal', others: ['Premier League', 'England'] },
        { home: 'Arsenal', away: 'Chelsea', others: ['FA Cup', 'England'] },
        { home: 'Arsenal Sarandí', away: 'Boca', others: ['Liga', 'Argentina'] },
    ];
    const find = searchFixtures(fixtures, ({ home, away, others }) => ({ home: [home], away: [away], others }));

    test.each([
        ['', [0, 1, 2]],
        ['arsenal', [0, 1, 2]],
        ['arsenal england', [0, 1]],
        ['Arsenal vs', [0, 1, 2]],
        ['Arsenal vs Manchester Utd', [0]],
        ['arsenal - chel', [1]],
        ['boca gegen sarandi', [2]],
        ['arsenal vs arsenal', []],
    ])('"%s" finds %j', (query, found) => {
        expect(find(query)).toEqual(found.map((at) => fixtures[at]));
    });
});
