import fc from 'fast-check';
import { resolveTeams, type ResolvedTeam } from '..';
import { leagueFor } from '../../../catalogue';
import { resolveCompetitions, type SourceRecords } from '../../competitions';
import { match, roundRobin, source } from '../../competitions/__tests__/support';
import type { MatchRecord, SourceKind, TeamName } from '../../records';

const SEED = 20_251;

const resolve = (sources: SourceRecords[], domestic?: ResolvedTeam[]) =>
    resolveTeams(sources, resolveCompetitions(sources), domestic);
const namesOf = ({ spellings }: ResolvedTeam) => [...new Set(spellings.flatMap(({ names }) => names))].sort();
/** The names of each team that has several. */
const joined = (...sources: SourceRecords[]) =>
    resolve(sources)
        .teams.map(namesOf)
        .filter((names) => names.length > 1)
        .sort();
const aliasList = (kind: SourceKind, ...clubs: string[][]) =>
    source(kind, [], { aliases: clubs.map(([name, ...aliases], line) => ({ line, countryCode: 'GB-ENG', name, aliases })) });
const withId = (name: string, id: number): TeamName => ({ name, providerId: `api-football:${id}` });

function inNewLeague(name: string, countryCode: string, matches: (string | MatchRecord)[]): SourceRecords {
    const { id: leagueId } = leagueFor({ name, countryCode });
    const records = source('csv', matches, { competitions: [{ line: 1, name, countryCode, leagueId }] });
    return { ...records, matches: records.matches.map((record) => ({ ...record, leagueId })) };
}

describe('from one season and division to the next', () => {
    const promoted = (first: string, second: string) =>
        source('csv', [match(`2025-03-01 ${first} v Quince 1-0`, { leagueId: 'eng.2' }), `2025-09-06 ${second} v Rowan 1-0`]);

    it.each([
        ['FC St. Pauli', 'FC St. Pauli 1910'],
        ['Racing Santander', 'Real Racing Club de Santander'],
        ['ESTAC Troyes', 'ES Troyes AC'],
        ['SC Cambuur', 'SC Cambuur-Leeuwarden'],
        ['Académico de Viseu', 'Academico de Viseu FC'],
        ['Willem II', 'Willem II Tilburg'],
        ['Deportes Tolima', 'CD Tolima'],
        ['Din. Minsk', 'Dinamo Minsk'],
        ['NK Krško', 'Krsko Posavje'],
    ])('%s goes on as %s', (first, second) => expect(joined(promoted(first, second))).toEqual([[first, second].sort()]));

    it.each([
        ['Manchester City', 'Manchester United'],
        ['Sociedad', 'Sociedad B'],
        ['UD Ibiza', 'CD Ibiza'],
        ['Dundee', 'Dundee United'],
        ['FC Sofia', 'Levski Sofia'],
        ['Ajax', 'Jong Ajax'],
        ['FC United', 'Forden United'],
        ['Bitlis 1916', 'Bitlis Ozguzeldere'],
        ['Dnepr Mogilev', 'MKK-Dnepr'],
    ])('%s is not %s', (first, second) => expect(joined(promoted(first, second))).toEqual([]));

    it('a join by likeness comes apart once both names play in one season', () => {
        const earlier = promoted('CSKA Sofia', 'CSKA 1948 Sofia');
        expect(joined(earlier)).toHaveLength(1);
        expect(joined(earlier, source('csv', ['2025-09-13 CSKA Sofia v Rowan 0-2']))).toEqual([]);
    });

    it('a name that is like two clubs joins neither', () => {
        expect(joined(source('csv', ['2024-09-07 UD Ibiza v CD Ibiza 1-0', '2025-09-06 Ibiza v Rowan 1-0']))).toEqual([]);
    });
});

describe('a longer name in the cup', () => {
    const leagueAndCup = (kind: SourceKind, inLeague: string, inCup: string, country = 'eng') =>
        source(kind, [
            match(`2025-09-06 ${inLeague} v Quince 1-0`, { leagueId: `${country}.1` }),
            match(`2025-10-01 ${inCup} v Rowan 1-0`, { leagueId: `${country}.cup` }),
        ]);

    it('is the same club in openfootball, and another in a source that spells consistently', () => {
        expect(joined(leagueAndCup('openfootball', 'Portuguesa', 'Portuguesa Santista'))).toHaveLength(1);
        expect(joined(leagueAndCup('csv', 'Portuguesa', 'Portuguesa Santista'))).toEqual([]);
    });

    it('is another club if the source has had the shorter name in the cup too', () => {
        const earlier = source('csv', [match('2024-10-01 Dijon v Rowan 1-0', { leagueId: 'eng.cup' })]);
        const later = leagueAndCup('csv', 'Dijon', 'ASPTT Dijon');
        expect([joined(later).length, joined(later, earlier).length]).toEqual([1, 0]);
    });

    it.each([
        ['Mirassol FC', 'Mirassol SP', 1],
        ['Botafogo RJ', 'Botafogo PB', 0],
        ['Atletico-MG', 'Atletico GO', 0],
    ])('goes by the state in Brazil: %s and %s', (inLeague, inCup, count) => {
        expect(joined(leagueAndCup('csv', inLeague, inCup, 'br'))).toHaveLength(count);
    });
});

describe('a name with a legal form in the cup', () => {
    const inDivision = (kind: SourceKind, leagueId: string) =>
        source(kind, [
            match('2025-09-06 Melilla v Quince 1-0', { leagueId }),
            match('2025-10-01 Melilla CD v Rowan 1-0', { leagueId: 'eng.cup' }),
        ]);

    it("is a small club's neighbour in a source that spells consistently", () => {
        expect(joined(inDivision('csv', 'eng.4'))).toEqual([]);
    });

    it('is the same club in the upper divisions, and in openfootball', () => {
        expect([joined(inDivision('csv', 'eng.2')).length, joined(inDivision('openfootball', 'eng.4')).length]).toEqual([1, 1]);
    });
});

describe("a provider's fixture against a known team, under a name like no other", () => {
    const results = source('csv', [
        match('2025-08-16 Alder v Birch 1-0', { timeKnown: true }),
        match('2025-08-23 Cedar v Alder 2-2', { timeKnown: true }),
    ]);
    const fixture = (home: string, more: Partial<MatchRecord> = {}) =>
        source('api-football', [
            match('2025-08-16 Home v Away', { home: withId(home, 1), away: withId('Birch', 2), timeKnown: true, ...more }),
        ]);

    it('names the team that plays it at that time', () => {
        const sources = [fixture('Quince'), results];
        expect([joined(...sources), resolve(sources).doubts]).toEqual([[['Alder', 'Quince']], []]);
    });

    it.each([{ kickoff: results.matches[0].kickoff + 3_600_000 }, { timeKnown: false }])('stays in doubt with %j', (more) => {
        const sources = [fixture('Quince', more), results];
        expect([joined(...sources), resolve(sources).doubts.length]).toEqual([[], 1]);
    });

    it('does not join two teams of the league if it is out of date', () => {
        expect(joined(fixture('Cedar'), results)).toEqual([]);
    });
});

describe('the same name', () => {
    const countNamed = (name: string, ...sources: SourceRecords[]) =>
        resolve(sources).teams.filter((team) => team.name === name).length;
    const men = source('csv', ['2025-08-16 Alder v Birch 1-0']);

    it.each(['Women’s Super League', 'U21 League', 'Reserve League'])('is another team in the %s', (name) => {
        expect(countNamed('Alder', men, inNewLeague(name, 'GB-ENG', ['2025-09-20 Alder v Cedar 1-0']))).toBe(2);
    });

    it('is one women’s team with or without its W', () => {
        const cup = inNewLeague('Women’s Cup', 'GB-ENG', ['2025-10-01 Alder W v Elm W 1-0']);
        expect(joined(men, cup, inNewLeague('Women’s League', 'GB-ENG', ['2025-09-20 Alder v Cedar 1-0']))).toEqual([
            ['Alder', 'Alder W'],
        ]);
    });

    it('is two clubs under two idents or two ids of a provider', () => {
        const unions = (one: TeamName, other: TeamName) =>
            source('csv', [match('2025-08-16 Union v Rowan', { home: one }), match('2025-09-16 Union v Quince', { home: other })]);
        expect(countNamed('Union', unions({ name: 'Union', ident: 'north' }, { name: 'Union', ident: 'south' }))).toBe(2);
        expect(countNamed('Union', unions(withId('Union', 1), withId('Union', 2)))).toBe(2);
    });

    it('is two clubs where it has different results in two divisions on the same days', () => {
        const upper = roundRobin(['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir', 'Gorse', 'Hazel']);
        const lower = roundRobin(['Ivy', 'Juniper', 'Alder', 'Larch', 'Maple', 'Oak', 'Pine', 'Rowan'], '2025-08-16', {
            leagueId: 'eng.4',
        });
        expect(countNamed('Alder', source('csv', upper), source('csv', lower))).toBe(2);
    });
});

it('a provider’s id makes one team of two names, under the later', () => {
    const renamed = source('api-football', [
        match('2024-08-16 Old v Rowan 1-0', { home: withId('Old Name', 7) }),
        match('2025-08-16 New v Rowan 1-0', { home: withId('New Name', 7) }),
    ]);
    expect(resolve([renamed]).teams.map(({ name }) => name)).toEqual(['New Name', 'Rowan']);
});

describe('one season from two sources', () => {
    const SHORT = ['Man City', 'Spurs', 'Wolves', 'QPR'];
    const LONG = ['Manchester City FC', 'Tottenham Hotspur FC', 'Wolverhampton Wanderers FC', 'Queens Park Rangers FC'];
    const higher = source('football-data.co.uk', roundRobin(SHORT));

    it('is one by its dates and scores, under the higher source’s names, and says why', () => {
        const { teams, doubts } = resolve([higher, source('openfootball', roundRobin(LONG))]);
        expect([teams.map(({ name }) => name).sort(), doubts]).toEqual([SHORT.toSorted(), []]);
        expect(teams.flatMap(({ reasons }) => reasons).join()).toMatch(
            /"Spurs" is "Tottenham Hotspur FC": the same dates and scores/
        );
    });

    it('is in doubt, by name, where nothing says who is who, until an alias does', () => {
        const fixtures = source('openfootball', ['2025-09-13 Tottenham Hotspur FC v Manchester City FC']);
        const [doubt, ...others] = resolve([higher, fixtures]).doubts;
        expect([doubt.sides.map(({ path }) => path), others]).toEqual([[higher.path, fixtures.path], []]);
        expect(doubt.message).toMatch(/"Tottenham Hotspur FC" of .* might be .*"Spurs"/);
        expect(resolve([higher, fixtures, aliasList('openfootball', ['Tottenham Hotspur FC', 'Spurs'])]).doubts).toEqual([]);
    });

    it('knows a cup tie that one source has turned round', () => {
        const tie = (text: string) => match(text, { leagueId: 'eng.cup' });
        const sources = [
            source('csv', [tie('2025-11-01 Minnows v Alder 0-6')]),
            source('openfootball', [tie('2025-11-01 Alder v Sprats 6-0')]),
        ];
        expect(joined(...sources)).toEqual([['Minnows', 'Sprats']]);
    });

    it('is never doubled and never joins two clubs, whatever part the second source has and however it names them', () => {
        const places = Array.from({ length: 8 }, (_team, place) => place);
        const own = ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir', 'Gorse', 'Hazel'];
        const foreign = ['Ivy', 'Juniper', 'Kapok', 'Larch', 'Maple', 'Oak', 'Pine', 'Quince'];
        const goals = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 28, maxLength: 28 });

        const isSound = (renamed: number[], kept: number[], scores: [number, number][]) => {
            const scored = (names: string[]) =>
                roundRobin(names).map((record, at) => ({ ...record, homeGoals: scores[at][0], awayGoals: scores[at][1] }));
            const names = places.map((place) => (renamed.includes(place) ? foreign : own)[place]);
            const part = scored(names).filter((_record, at) => kept.includes(at));
            const { teams, doubts } = resolve([source('api-football', scored(own)), source('openfootball', part)]);

            const placesOf = (team: ResolvedTeam) =>
                new Set(namesOf(team).map((name) => Math.max(own.indexOf(name), foreign.indexOf(name))));
            const doubted = doubts.flatMap(({ sides }) => sides[1].teams);
            expect(teams.filter((team) => placesOf(team).size > 1)).toEqual([]);
            expect(teams.filter((team) => !doubted.includes(team))).toHaveLength(own.length);
        };
        const matchPlaces = Array.from({ length: 28 }, (_match, at) => at);
        fc.assert(fc.property(fc.subarray(places), fc.subarray(matchPlaces), goals, isSound), { seed: SEED, numRuns: 150 });
    });

    it('gives the same teams for any order of the rows', () => {
        const [first, second] = [roundRobin(SHORT), roundRobin(LONG)];
        const teamsOf = (ones: MatchRecord[], others: MatchRecord[]) =>
            resolve([
                { ...higher, matches: ones },
                { ...higher, path: '/b', matches: others },
            ]).teams;
        const shuffled = (records: MatchRecord[]) => fc.shuffledSubarray(records, { minLength: records.length });
        fc.assert(
            fc.property(shuffled(first), shuffled(second), (ones, others) =>
                expect(teamsOf(ones, others)).toEqual(teamsOf(first, second))
            ),
            { seed: SEED, numRuns: 25 }
        );
    });
});

it('a list of players may spell a team in its own way', () => {
    const team = { name: 'Leeds United' };
    const player = { line: 1, leagueId: 'eng.1', season: null, name: 'Number Nine', team, goals: 3, assists: 0, yellowCards: 0 };
    const results = source('csv', ['2024-09-07 Leeds v Rowan 1-0', '2025-09-06 Leeds v Rowan 2-0']);
    expect(joined(results, source('csv', [], { players: [player] }))).toEqual([['Leeds', 'Leeds United']]);
});

describe('an alias list', () => {
    const seasons = source('csv', ['2024-09-07 Tottenham v Rowan 1-0', '2025-09-06 Spurs v Rowan 2-0']);

    it.each([
        ['csv', 'Tottenham Hotspur'],
        ['openfootball', 'Spurs'],
    ] as const)('of the kind %s joins two names, and the team is called %s', (kind, name) => {
        const { teams } = resolve([seasons, aliasList(kind, ['Tottenham Hotspur', 'Tottenham', 'Spurs'])]);
        expect(teams.map((team) => team.name).sort()).toEqual(['Rowan', name]);
    });

    it('joins both sides of a match that one source has under two pairs of names', () => {
        const twice = source('feed', ['2025-09-06 Alder v Birch', '2025-09-06 The Owls v Old Gold']);
        expect(joined(twice, aliasList('csv', ['Alder', 'The Owls'], ['Birch', 'Old Gold']))).toHaveLength(2);
    });

    it('cannot join two teams that played on the same weekend', () => {
        const weekend = source('csv', ['2025-09-06 Sarpsborg 08 v Rowan 2-0', '2025-09-07 Sarpsborg FK v Quince 0-4']);
        expect(joined(weekend, aliasList('csv', ['Sarpsborg 08', 'Sarpsborg FK']))).toEqual([]);
    });
});

describe('in a competition between countries', () => {
    const domesticTeams = (...clubs: [leagueId: string, team: TeamName][]) =>
        clubs.flatMap(
            ([leagueId, home]) => resolve([source('csv', [match('2025-08-16 Home v Quince 1-0', { leagueId, home })])]).teams
        );
    /** The league in which the entrant plays at home. */
    function leagueOf(entrant: TeamName, leagueId: string, domestic: ResolvedTeam[]): string | undefined {
        const cup = source('csv', [match('2025-09-17 Home v Rowan 1-0', { leagueId, home: entrant })]);
        const { key } = resolve([cup], domestic).teamOf(cup, leagueId, entrant);
        return domestic.find((team) => team.key === key)?.spellings[0].appearances[0].leagueId;
    }
    const arsenal = { name: 'Arsenal' };

    it('a name is the club of its own confederation', () => {
        const domestic = domesticTeams(['eng.1', arsenal], ['ar.1', arsenal]);
        expect(['uefa.cl', 'copa.l'].map((cup) => leagueOf(arsenal, cup, domestic))).toEqual(['eng.1', 'ar.1']);
    });

    it('a name that two countries have needs its country or a provider’s id', () => {
        const domestic = domesticTeams(['gr.1', withId('Aris', 1)], ['cy.1', withId('Aris', 2)]);
        const entrants = [{ name: 'Aris' }, { name: 'Aris', countryCode: 'CY' }, withId('Aris Thessaloniki', 1)];
        expect(entrants.map((entrant) => leagueOf(entrant, 'uefa.el', domestic))).toEqual([undefined, 'cy.1', 'gr.1']);
    });

    it.each([
        ['Santa Fe', 'Independiente Santa Fe', 'co.1'],
        ['RB Salzburg', 'FC Red Bull Salzburg', 'co.1'],
        ['OFK Beograd', 'Partizan Beograd', undefined],
        ['Dundee', 'Dundee United', undefined],
    ])('the league’s %s and the cup’s %s', (name, inCup, expected) => {
        expect(leagueOf({ name: inCup, countryCode: 'CO' }, 'copa.l', domesticTeams(['co.1', { name }]))).toBe(expected);
    });

    it('a club’s own name outranks an alias that it shares with another of its country', () => {
        const domestic = domesticTeams(['eng.2', { name: 'Alder' }], ['eng.1', { name: 'New Alder' }]);
        for (const name of ['Alder', 'New Alder']) {
            const cup = source('csv', [
                match('2025-09-17 Home v Rowan', { leagueId: 'uefa.cl', home: { name, countryCode: 'GB-ENG' } }),
            ]);
            const { teams } = resolve([cup, aliasList('openfootball', ['New Alder', 'Alder'])], domestic);
            expect(teams[0].key).toBe(domestic.find((team) => team.name === name)!.key);
        }
    });

    it('a national team is no club, nor another nation', () => {
        const nations = inNewLeague('Friendlies', 'INT', [
            '2025-09-06 Andorra v Guinea 0-0',
            '2026-09-06 Guinea-Bissau v Andorra 1-0',
        ]);
        const domestic = domesticTeams(['es.2', { name: 'Andorra' }]);
        expect(resolve([nations], domestic).teams.map(({ spellings }) => spellings.length)).toEqual([1, 1, 1]);
    });
});
