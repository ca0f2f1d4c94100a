import fc from 'fast-check';
import { foldText, searchFor } from '..';

test.each([
    ['Başakşehir', 'basaksehir'],
    ['İNTER', 'inter'],
    ['Kasımpaşa', 'kasimpasa'],
    ['Preußen Münster', 'preussen munster'],
    ['Bodø', 'bodo'],
    ['Łódź', 'lodz'],
    ['Þór', 'thor'],
    ['ΆΡΗΣ', 'αρησ'],
])('%s folds to %s', (text, folded) => {
    expect(foldText(text)).toBe(folded);
});

test('a search wants every word, in any order and in any of the texts', () => {
    expect(searchFor(' lig  TURK')('Süper Lig', 'Türkiye')).toBe(true);
    expect(searchFor('lig spain')('Süper Lig', 'Türkiye')).toBe(false);
    expect(searchFor(' ')('anything')).toBe(true);
});

test('plain text folds the same by the short way as by the long', () => {
    const property = fc.property(fc.string(), (text) => foldText(text) === foldText(` ${text}`));
    fc.assert(property, { seed: 7 });
});
