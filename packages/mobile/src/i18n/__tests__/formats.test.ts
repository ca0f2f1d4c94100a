import { createFormats } from '../formats';

const EARLY = new Date(2027, 0, 10, 3, 5).getTime();

it.each([
    ['en', 'en-GB', /^03:05$/],
    ['es', 'es-ES', /^03:05$/],
    ['en', 'en-US', /^3:05\sAM$/],
] as const)('an early kick-off cannot be taken for an afternoon one (%s, %s)', (language, locale, written) => {
    expect(createFormats(language, locale).time(EARLY)).toMatch(written);
});
