import { searchAmong } from '..';

test('a search wants every word, in any order', () => {
    const leagues = ['Süper Lig Türkiye', 'La Liga Spain'];
    const find = searchAmong(leagues, String);
    expect(find(' TURK  lig')).toEqual(['Süper Lig Türkiye']);
    expect(find('super spain')).toEqual([]);
    expect(find(' ')).toEqual(leagues);
});

test('no text is read before the first letter, and none again after it', () => {
    const textOf = jest.fn(String);
    const find = searchAmong(['Avon', 'Brent'], textOf);
    find('');
    expect(textOf).not.toHaveBeenCalled();
    expect(['n', 'nt'].map(find)).toEqual([['Avon', 'Brent'], ['Brent']]);
    expect(textOf).toHaveBeenCalledTimes(2);
});
