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
