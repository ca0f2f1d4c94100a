import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { countryNamed, findLeague, leagueFor, likelyLeagues, rankOf, searchNamesOf, type LeagueMention } from '..';
import { COUNTRY_SPELLINGS } from '../countries';

const leagueOf = (country: string, name: string, more: Partial<LeagueMention> = {}) =>
    leagueFor({ name, countryCode: countryNamed(country)!, ...more });

describe('leagueFor', () => {
    it.each([
        ['England', 'Sky Bet Championship 2025/26', {}, 'eng.2'],
        ['KENYA', 'KENYAN_PREMIER_LEAGUE', {}, 'ke.1'],
        ['CHILE', 'PRIMERA DIVISIN', {}, 'cl.1'],
        ['FYR Macedonia', 'First Football League', {}, 'mk.1'],
        ['Italy', 'Serie C - Girone B', { tier: 3 }, 'it.3b'],
        ['Bulgaria', 'Acme League', { tier: 1 }, 'bg.1'],
        ['Europe', 'Champions League', {}, 'uefa.cl'],
        ['Japan', 'Any Name', { providerId: 'api-football:99' }, 'jp.2'],
        ['Paraguay', 'Division Profesional - Clausura', { providerId: 'api-football:252' }, 'py.1'],
    ])('finds %s’s %s in the catalogue', (country, name, more, id) => expect(leagueOf(country, name, more)).toBe(findLeague(id)));

    it.each([
        ['Italy', 'Serie D Group A', { tier: 4 }, 'it.serie-d-a'],
        ['Italy', 'Serie D - Girone A', {}, 'it.serie-d-a'],
        ['Romania', 'Liga 2 Group B', { tier: 2 }, 'ro.liga-2-b'],
        ['Germany', 'Frauen Bundesliga', {}, 'de.bundesliga-w'],
        ['Germany', 'Bundesliga', { tier: 1, women: true }, 'de.bundesliga-w'],
        ['England', 'Premier League 2', {}, 'eng.premier-league-2'],
        ['Crimea', 'Premier League', { providerId: 'api-football:870' }, 'ua.premier-league'],
        ['Spain', 'Tercera División RFEF - Group 12', {}, 'es.tercera-12-979bd'],
    ])('gives %s’s %s an id of its own', (country, name, more, id) => expect(leagueOf(country, name, more).id).toBe(id));

    it('describes a new competition from its country and its name', () => {
        expect(leagueOf('NORWAY', 'TOPPSERIEN')).toMatchObject({
            name: 'Toppserien',
            timeZone: 'Europe/Oslo',
            kind: 'league',
            category: 'women',
            seasonKind: 'calendar',
        });
        expect(leagueOf('Haiti', 'Coupe U20')).toMatchObject({
            timeZone: 'America/Port-au-Prince',
            kind: 'cup',
            category: 'youth',
        });
    });

    it('gives any name in any country a short id that is safe in an address, and a real zone', () => {
        const countryCode = fc.constantFrom('INT', ...Object.keys(COUNTRY_SPELLINGS));
        const isUsable = (mention: LeagueMention) => {
            const { id, timeZone } = leagueFor(mention);
            expect(id).toMatch(/^[a-z]{2,8}\.[a-z0-9-]{1,27}$/);
            expect(IANAZone.isValidZone(timeZone)).toBe(true);
        };
        fc.assert(fc.property(fc.record({ countryCode, name: fc.string({ unit: 'grapheme', maxLength: 60 }) }), isUsable), {
            seed: 20_253,
            numRuns: 300,
        });
    });
});

it('ranks divisions by tier, then cups, then women’s, reserve and youth competitions', () => {
    const leagues = [
        findLeague('eng.1')!,
        leagueOf('England', 'National League North', { tier: 6 }),
        leagueOf('England', 'Sunday League'),
        findLeague('eng.cup')!,
        ...['FA Trophy', 'WSL', 'Reserve League', 'U18 Premier League'].map((name) => leagueOf('England', name)),
    ];
    expect(leagues.toReversed().sort((one, other) => rankOf(one) - rankOf(other))).toEqual(leagues);
});

it('offers what people type for search, and not the codes of files', () => {
    expect(searchNamesOf(findLeague('eng.1')!)).toEqual(['EPL', 'Prem']);
});

it.each([
    ['Premier League', 'eng.1'],
    ['/can/serie b italy.csv', 'it.2'],
    ['ARG_all.csv', 'ar.1'],
    ['results.csv', undefined],
    ['england-women.csv', undefined],
])('takes %s most likely for %s', (text, id) => expect(likelyLeagues(text).at(0)?.id).toBe(id));
