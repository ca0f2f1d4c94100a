import { countryName } from '../countries';
import { groupByCountry } from '../groupByCountry';
import { LANGUAGES, type Language } from '../languages';

const leagues = ['DE', 'GB-WLS', 'GB-NIR', 'AT', 'GB-SCT', 'GB-ENG', 'ES'].map((countryCode) => ({
    id: countryCode,
    name: 'League',
    countryCode,
    season: '2026',
}));
const order = (region: string, language: Language) =>
    groupByCountry(leagues, { region, countryName: (code) => countryName(code, language) }).map(({ countryCode }) => countryCode);

it.each(LANGUAGES)('leads with England and the other home nations in Britain (%s)', (language) => {
    expect(order('GB', language).slice(0, 4)).toEqual(['GB-ENG', 'GB-SCT', 'GB-WLS', 'GB-NIR']);
});

it('lists the other countries by their names in the language, whatever their accents', () => {
    expect(order('ES', 'de')).toEqual(['ES', 'DE', 'GB-ENG', 'GB-NIR', 'AT', 'GB-SCT', 'GB-WLS']);
});
