import { resolveCompetitions, type SourceRecords } from '..';
import { leagueFor } from '../../../catalogue';
import type { CompetitionName, MatchRecord } from '../../records';
import { roundRobin, source } from './support';

const NORTH = ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir', 'Gorse', 'Hazel'];
const SOUTH = ['Ivy', 'Juniper', 'Kapok', 'Larch', 'Maple', 'Oak', 'Pine', 'Quince'];

function file(name: string, matches: MatchRecord[], more: Partial<CompetitionName> = {}): SourceRecords {
    const competition = { name, countryCode: 'PL', ...more };
    const { id: leagueId } = leagueFor(competition);
    const records = matches.map((match) => ({ ...match, leagueId }));
    return source('csv', records, { competitions: [{ ...competition, line: 1, leagueId }] });
}

const leagueIds = (...sources: SourceRecords[]) =>
    [...new Set(resolveCompetitions(sources).values())].map((each) => each.leagueIds);

describe('two names are one competition', () => {
    it('by the same matches, under the catalogue’s id whichever source is higher', () => {
        const renamed = roundRobin(NORTH.map((name) => `${name} FC`));
        const competitions = resolveCompetitions([file('Acme League', renamed), file('Ekstraklasa', roundRobin(NORTH))]);
        expect(competitions.get('pl.acme-league')).toMatchObject({
            league: { id: 'pl.1' },
            reasons: ['"Acme League" is "Ekstraklasa": the same matches'],
        });
    });

    it('by the same teams in the next season', () => {
        const next = roundRobin(NORTH, '2026-08-15');
        expect(leagueIds(file('Acme League', next), file('Zenith League', roundRobin(NORTH)))).toEqual([
            ['pl.acme-league', 'pl.zenith-league'],
        ]);
    });

    it('by a provider’s id, with nothing else in common', () => {
        const providerId = 'api-football:9000';
        const sources = [
            file('New Name', roundRobin(SOUTH, '2026-08-15'), { providerId }),
            file('Old Name', roundRobin(NORTH), { providerId }),
        ];
        expect(leagueIds(...sources)).toHaveLength(1);
    });

    it('by their tier and a like name, in different seasons', () => {
        const later = file('Acme Liga B', roundRobin(SOUTH, '2026-08-15'), { tier: 3 });
        expect(leagueIds(later, file('Liga B', roundRobin(NORTH), { tier: 3 }))).toHaveLength(1);
    });

    it('by their tier and one match’s teams, which without the tier would be too few', () => {
        const later = roundRobin(NORTH, '2026-08-15').slice(0, 1);
        const whole = file('Third League', roundRobin(NORTH), { tier: 3 });
        expect([{ tier: 3 }, {}].map((more) => leagueIds(file('II Liga', later, more), whole).length)).toEqual([1, 2]);
    });
});

describe('two names stay apart', () => {
    it('as parallel leagues of one tier', () => {
        expect(leagueIds(file('East', roundRobin(NORTH), { tier: 3 }), file('West', roundRobin(SOUTH), { tier: 3 }))).toHaveLength(
            2
        );
    });

    it('as a group and the whole of a league', () => {
        const whole = file('III Liga', [...roundRobin(NORTH), ...roundRobin(SOUTH)]);
        expect(leagueIds(whole, file('III Liga Group 1', roundRobin(NORTH)))).toHaveLength(2);
    });

    it('where the same clubs play other matches in the same weeks', () => {
        expect(
            leagueIds(file('Ekstraklasa', roundRobin(NORTH)), file('Central League', roundRobin(NORTH.toReversed())))
        ).toHaveLength(2);
    });

    it('where a provider has two ids for them, or one is for women', () => {
        const ofProvider = (name: string, id: number) => file(name, roundRobin(NORTH), { providerId: `api-football:${id}` });
        expect(leagueIds(ofProvider('Spring', 9001), ofProvider('Autumn', 9002))).toHaveLength(2);
        expect(
            leagueIds(file('Ekstraklasa', roundRobin(NORTH)), file('Ekstraklasa', roundRobin(NORTH), { women: true }))
        ).toHaveLength(2);
    });
});

it('a competition is for women where its teams’ names say so', () => {
    const competitions = resolveCompetitions([file('Ekstraliga', roundRobin(NORTH.map((name) => `${name} W`)))]);
    expect(competitions.get('pl.ekstraliga')!.league).toMatchObject({ name: 'Ekstraliga Women', category: 'women' });
});
