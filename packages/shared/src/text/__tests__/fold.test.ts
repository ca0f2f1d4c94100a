import fc from 'fast-check';
import { foldText } from '..';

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

test('plain text folds the same by the short way as by the long', () => {
    const property = fc.property(fc.string(), (text) => foldText(text) === foldText(` ${text}`));
    fc.assert(property, { seed: 7 });
});
