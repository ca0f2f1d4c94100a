import fc from 'fast-check';
import { foldText, searchAmong } from '..';

test('a search wants every word, in any order', () => {
    const leagues = ['Süper Lig Türkiye', 'La Liga Spain'];
    const find = searchAmong(leagues, String);
    expect(find(' TURK  lig')).toEqual(['Süper Lig Türkiye']);
    expect(find('super spain')).toEqual([]);
    expect(find(' ')).toEqual(leagues);
});

test('texts folded together are found as each would be by itself', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aİıIßΣςéø \t\u0301\u0307'), maxLength: 6 });
    const property = fc.property(fc.array(text), fc.constantFrom('a', 'i', 'ss', 'σ', 'e', 'o'), (texts, word) => {
        expect(searchAmong(texts, String)(word)).toEqual(texts.filter((each) => foldText(each).includes(word)));
    });
    fc.assert(property, { seed: 7 });
});
