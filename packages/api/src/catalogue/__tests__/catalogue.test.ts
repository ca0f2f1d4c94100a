import { INTERNATIONAL } from '@football-filter/shared';
import { IANAZone } from 'luxon';
import { CATALOGUE, countryNamed, findLeague, leaguesNamed } from '..';
import { COUNTRY_SPELLINGS } from '../countries';

const idsNamed = (name: string) => leaguesNamed(name).map(({ id }) => id);

describe('the catalogue', () => {
    it('has at least 230 leagues of 130 countries, cups aside', () => {
        const leagues = CATALOGUE.filter(({ kind }) => kind === 'league');
        expect(leagues.length).toBeGreaterThanOrEqual(230);
        expect(new Set(leagues.map(({ countryCode }) => countryCode)).size).toBeGreaterThanOrEqual(130);
    });

    it('has short ids, each for one league', () => {
        expect(CATALOGUE.filter((league) => findLeague(league.id) !== league)).toEqual([]);
        expect(CATALOGUE.filter(({ id }) => !/^[a-z]{2,8}\.[a-z0-9]{1,4}$/.test(id))).toEqual([]);
        expect(findLeague('eng.9')).toBeUndefined();
    });

    it('has only real time zones and known countries', () => {
        expect(CATALOGUE.filter(({ timeZone }) => !IANAZone.isValidZone(timeZone))).toEqual([]);
        expect(CATALOGUE.filter(({ countryCode }) => countryCode !== INTERNATIONAL && !(countryCode in COUNTRY_SPELLINGS))).toEqual(
            []
        );
    });

    it("lists a country's leagues by rank, and then its cups", () => {
        for (const country of Object.keys(COUNTRY_SPELLINGS)) {
            const entries = CATALOGUE.filter(({ countryCode }) => countryCode === country);
            const ranks = entries.map(({ id, kind }) => (kind === 'cup' ? 99 : parseInt(id.split('.')[1], 10)));
            expect(ranks).toEqual([...ranks].sort((a, b) => a - b));
        }
    });

    it('gives no name to two leagues of one country', () => {
        for (const { id, name, countryCode, knownAs } of CATALOGUE) {
            for (const title of [name, ...knownAs]) expect([title, idsNamed(`${countryCode} ${title}`)]).toEqual([title, [id]]);
        }
    });

    it('gives no spelling to two countries', () => {
        for (const [code, spellings] of Object.entries(COUNTRY_SPELLINGS)) {
            for (const spelling of [code, ...spellings.split('|')])
                expect([spelling, countryNamed(spelling)]).toEqual([spelling, code]);
        }
    });
});

describe('leaguesNamed', () => {
    it.each([
        ['eng.1', 'eng.1'],
        ['E0', 'eng.1'],
        ['EC', 'eng.5'],
        ['SC1', 'sco.2'],
        ['sc.1', 'sc.1'],
        ['al1', 'al.1'],
        ['English Premier League', 'eng.1'],
        ['es La Liga', 'es.1'],
        ['TURKISH SÜPER LİG', 'tr.1'],
        ['Türkiye Kupasi', 'tr.cup'],
        ['Egypt | Premiership', 'eg.1'],
        ['Brazil Serie A Betano', 'br.1'],
        ['st-kitts-and-nevis', 'kn.1'],
        ['congo', 'cg.1'],
        ['congo-dr', 'cd.1'],
    ])('finds %s', (name, id) => {
        expect(idsNamed(name)).toEqual([id]);
    });

    it('does not guess among leagues that share a name', () => {
        expect(idsNamed('Serie A')).toEqual(['it.1', 'br.1', 'ec.1']);
        expect(idsNamed('Sunday League')).toEqual([]);
    });
});
