import fc from 'fast-check';
import { resolveReferees } from '..';

const shown = (...spellings: string[]) => spellings.map((spelling) => resolveReferees(spellings).get(spelling));

it('gives one referee’s spellings his fullest name', () => {
    const spellings = ['S Whistle', 'S. Whistle', 'Sample Whistle, England', 'Whistle, Sample', 'Whistle S.', 'SAMPLE WHISTLE'];
    expect(new Set(shown(...spellings))).toEqual(new Set(['Sample Whistle']));
});

it('takes a name that leaves out a middle name or a second surname', () => {
    expect(new Set(shown('José Silbato', 'J. Silbato', 'José Luis Silbato Tarjeta, Spain'))).toEqual(
        new Set(['José Luis Silbato Tarjeta'])
    );
});

it('leaves an initial by itself where two full names fit it', () => {
    expect(shown('S Whistle', 'S. Whistle', 'Sample Whistle', 'Second Whistle')).toEqual([
        'S. Whistle',
        'S. Whistle',
        'Sample Whistle',
        'Second Whistle',
    ]);
});

it('keeps other initials and surnames apart', () => {
    const names = ['A. Whistle', 'Sample Whistle', 'Sample Whistler', 'Whistle'];
    expect(shown(...names)).toEqual(names);
});

it('answers for any text, and the same in any order', () => {
    const name = fc.oneof(
        fc.string(),
        fc.constantFrom('S Whistle', 'S. Whistle', 'Sample Whistle', 'Sample B. Whistle', 'Second Whistle')
    );
    const isOrderless = (names: string[]) => {
        expect(resolveReferees(names.toReversed())).toEqual(resolveReferees(names));
        expect(resolveReferees(names).size).toBe(new Set(names).size);
    };
    fc.assert(fc.property(fc.array(name), isOrderless), { seed: 20_252 });
});
