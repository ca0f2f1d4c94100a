import { createFormats } from '../formats';

const EARLY = Date.parse('2027-01-10T03:05:00Z');
const device = (languageTag: string, more = {}) => ({
    languageTag,
    regionCode: languageTag.split('-')[1] ?? null,
    timeZone: 'UTC',
    ...more,
});

it.each([
    ['en', 'en-GB', /^03:05$/],
    ['es', 'es-ES', /^03:05$/],
    ['en', 'en-US', /^3:05\sAM$/],
] as const)('an early kick-off cannot be taken for an afternoon one (%s, %s)', (language, locale, written) => {
    expect(createFormats(language, device(locale)).time(EARLY)).toMatch(written);
});

it.each(['de-DE', 'en-DE', 'de', 'ja-JP', 'en-BR', 'tr-TR'])(
    'writes English day first, on a 24-hour clock, on a phone set to %s',
    (locale) => {
        const formats = createFormats('en', device(locale));
        expect([formats.shortDate({ kickoff: EARLY, timeKnown: true }), formats.time(EARLY)]).toEqual(['10/01/27', '03:05']);
    }
);

it('follows the phone’s own choice of clock', () => {
    expect(createFormats('en', device('en-US', { uses24HourClock: true })).time(EARLY)).toBe('03:05');
    expect(createFormats('en', device('en-GB', { uses24HourClock: false })).time(EARLY)).toMatch(/^3:05\sam$/);
});

it('moves a kick-off’s day with the zone, but not a date without a time', () => {
    const { shortDay } = createFormats('en', device('en-GB', { timeZone: 'America/Lima' }));
    expect([true, false].map((timeKnown) => shortDay({ kickoff: EARLY, timeKnown }))).toEqual(['Sat 9', 'Sun 10']);
});
