import { countryName, flagOf } from '../countries';

it('names countries as people do', () => {
    const names = ['MD', 'IR', 'RU', 'GB-SCT', 'ZZ'].map((code) => countryName(code, 'en'));
    expect(names).toEqual(['Moldova', 'Iran', 'Russia', 'Scotland', 'ZZ']);
    expect([countryName('CD', 'pt'), countryName('CG', 'pt')]).toEqual(['RD Congo', 'Congo']);
});

it('gives every country, home nation and region a flag', () => {
    expect(['ES', 'XK', 'GB-SCT', 'GB-NIR', 'INT'].map(flagOf)).toEqual(['🇪🇸', '🇽🇰', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🇬🇧', '🌍']);
});
