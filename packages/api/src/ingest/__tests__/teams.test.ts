import { RefusedBatch } from '..';
import { aliasList, batch, ingestOnTestDatabase, match } from './support';

const { database, ingest, store, lines, matches, teamNames } = ingestOnTestDatabase();

async function clubsAfterTwoSeasons(first: string, second: string): Promise<number> {
    await store('a', [match(`2025-03-01 ${first} v Quince 1-0`, { leagueId: 'eng.2' })]);
    await store('a', [`2025-09-06 ${second} v Rowan 1-0`]);
    return (await teamNames()).length - 2;
}

describe('from one season and division to the next', () => {
    it.each([
        ['FC St. Pauli', 'FC St. Pauli 1910'],
        ['Racing Santander', 'Real Racing Club de Santander'],
        ['ESTAC Troyes', 'ES Troyes AC'],
        ['Deportivo La Coruña', 'RC Deportivo La Coruña'],
        ['SC Cambuur', 'SC Cambuur-Leeuwarden'],
        ['Académico de Viseu', 'Academico de Viseu FC'],
        ['Willem II', 'Willem II Tilburg'],
        ['Deportes Tolima', 'CD Tolima'],
        ['Havre AC', 'Le Havre AC'],
    ])('%s goes on as %s', async (first, second) => expect(await clubsAfterTwoSeasons(first, second)).toBe(1));

    it.each([
        ['Manchester City', 'Manchester United'],
        ['Sociedad', 'Sociedad B'],
        ['UD Ibiza', 'CD Ibiza'],
        ['Dundee', 'Dundee United'],
        ['FC Sofia', 'Levski Sofia'],
        ['Ajax', 'Jong Ajax'],
    ])('%s is not %s', async (first, second) => expect(await clubsAfterTwoSeasons(first, second)).toBe(2));

    it('a merge by likeness comes apart once both names play in one season', async () => {
        expect(await clubsAfterTwoSeasons('CSKA Sofia', 'CSKA 1948 Sofia')).toBe(1);
        await store('a', ['2025-09-13 CSKA Sofia v Rowan 0-2']);
        expect(await lines()).toEqual([
            '2025-03-01 CSKA Sofia v Quince 1-0',
            '2025-09-06 CSKA 1948 Sofia v Rowan 1-0',
            '2025-09-13 CSKA Sofia v Rowan 0-2',
        ]);
    });

    it('a name that is like two clubs joins neither', async () => {
        await store('a', ['2024-09-07 UD Ibiza v CD Ibiza 1-0', '2025-09-06 Ibiza v Rowan 1-0']);
        expect(await teamNames()).toContain('Ibiza');
    });
});

describe('from one competition to another', () => {
    async function clubsAmong(countryCode: string, entries: [leagueId: string, name: string][]): Promise<number> {
        const ties = entries.map(([leagueId, name], position) => {
            const teams = { home: { name, countryCode }, away: { name: 'Quince', countryCode } };
            return match(`2025-0${position + 3}-01 Home v Away 1-0`, { leagueId, season: '2025', ...teams });
        });
        await store('a', ties);
        return (await teamNames()).length - 1;
    }

    it.each([
        ['Santa Fe', 'Independiente Santa Fe', 1],
        ['RB Salzburg', 'FC Red Bull Salzburg', 1],
        ['OFK Beograd', 'Partizan Beograd', 2],
        ['Dundee', 'Dundee United', 2],
    ])('the league’s %s and a continental cup’s %s are %i', async (inLeague, inCup, count) => {
        expect(
            await clubsAmong('CO', [
                ['co.1', inLeague],
                ['copa.l', inCup],
            ])
        ).toBe(count);
    });

    it('a domestic cup’s longer name is another club', async () => {
        expect(
            await clubsAmong('AR', [
                ['ar.1', 'Santa Fe'],
                ['ar.cup', 'Independiente Santa Fe'],
            ])
        ).toBe(2);
    });

    it.each([
        ['Mirassol FC', 'Mirassol SP', 1],
        ['Botafogo RJ', 'Botafogo PB', 2],
    ])('Brazil’s %s and %s are %i', async (inLeague, inCup, count) => {
        expect(
            await clubsAmong('BR', [
                ['br.1', inLeague],
                ['br.cup', inCup],
            ])
        ).toBe(count);
    });
});

it('keeps namesakes of two countries, or with two idents, apart', async () => {
    const withIdent = (ident: string) => match('2025-08-16 Union v Rowan', { home: { name: 'Union', ident } });
    await store('a', ['2025-08-09 Arsenal v Quince', match('2025-08-09 Arsenal v Tala', { leagueId: 'ar.1', season: '2025' })]);
    await store('a', [withIdent('north'), { ...withIdent('south'), away: { name: 'Quince' } }]);
    expect((await teamNames()).filter((name) => /Arsenal|Union/.test(name))).toHaveLength(4);
});

describe('one season from two sources', () => {
    const season = ([a, b, c, d]: string[]) => [
        `2025-08-16 ${a} v ${b} 2-1`,
        `2025-08-16 ${c} v ${d} 0-3`,
        `2025-08-23 ${b} v ${c} 1-1`,
        `2025-08-23 ${d} v ${a} 4-0`,
        `2025-08-30 ${a} v ${c} 1-2`,
        `2025-08-30 ${b} v ${d} 3-3`,
    ];
    const SHORT = ['Man City', 'Spurs', 'Wolves', 'QPR'];
    const LONG = ['Manchester City FC', 'Tottenham Hotspur FC', 'Wolverhampton Wanderers FC', 'Queens Park Rangers FC'];

    it.each([
        [SHORT, LONG],
        [LONG, SHORT],
    ])('is one by its dates and scores, under the names first imported', async (first, second) => {
        await store('a', season(first));
        expect(await store('b', season(second))).toMatchObject({ matches: { added: 0 }, newTeams: [] });
        expect(await teamNames()).toEqual(first.toSorted());
    });

    it('is refused by name where nothing says who is who, and taken once an alias does', async () => {
        await store('a', season(LONG));
        const fixtures = batch('b', ['2025-09-13 Spurs v Man City']);
        await expect(ingest.store(fixtures)).rejects.toThrow(RefusedBatch);
        await expect(ingest.store(fixtures)).rejects.toThrow(/"Spurs" might be the stored .*"Tottenham Hotspur FC"/);
        expect(await matches()).toHaveLength(6);

        await ingest.store(aliasList(['Tottenham Hotspur FC', 'Spurs']));
        await ingest.store(fixtures);
        expect(await lines()).toContain('2025-09-13 Tottenham Hotspur FC v Manchester City FC');
    });

    it('is never doubled by a file that spells a club in two ways', async () => {
        await store('a', season(LONG));
        const mixed = [...season(LONG).slice(0, 4), ...season(SHORT).slice(4)];
        await expect(store('b', mixed)).rejects.toThrow('"QPR", "Spurs" might be');
        await store('b', mixed.slice(0, 5));
        expect([(await matches()).length, (await teamNames()).length]).toEqual([6, 4]);
    });
});

describe('an alias list', () => {
    const player = { line: 1, leagueId: 'eng.1', season: null, name: 'Number Nine', goals: 3, assists: 0, yellowCards: null };

    it('joins teams that are already stored, with their players and deductions', async () => {
        await store('a', ['2024-09-07 Tottenham v Rowan 1-0', '2025-09-06 Spurs v Rowan 2-0']);
        await store('b', [], {
            players: [{ ...player, team: { name: 'Spurs' } }],
            deductions: [-4, -2].map((points) => ({
                line: 2,
                leagueId: 'eng.1',
                season: '2025/26',
                team: { name: 'Spurs' },
                points,
            })),
        });
        await ingest.store(aliasList(['Tottenham Hotspur FC', 'Tottenham', 'Spurs']));

        expect(await lines()).toEqual(['2024-09-07 Tottenham v Rowan 1-0', '2025-09-06 Tottenham v Rowan 2-0']);
        expect(
            await database.query(
                'SELECT teams.name, season, goals, points FROM players JOIN deductions USING (team_id, season) JOIN teams ON id = team_id'
            )
        ).toEqual([{ name: 'Tottenham', season: '2025/26', goals: 3, points: -6 }]);
    });

    it('folds a match that was stored under both names', async () => {
        await store('a', ['2025-09-06 Tottenham v Wolverhampton 2-0']);
        await store('a', ['2025-09-06 Spurs v Old Gold 2-0 (1-0)']);
        await ingest.store(aliasList(['Tottenham', 'Spurs'], ['Wolverhampton', 'Old Gold']));
        expect(await lines()).toEqual(['2025-09-06 Tottenham v Wolverhampton 2-0 (1-0)']);
    });

    it('cannot join two teams that played on the same weekend', async () => {
        await ingest.store(aliasList(['Sarpsborg 08', 'Sarpsborg FK']));
        await store('a', ['2025-09-06 Sarpsborg 08 v Rowan 2-0', '2025-09-07 Sarpsborg FK v Quince 0-4']);
        expect(await teamNames()).toHaveLength(4);
    });

    it('is asked for when players belong to no team of the season', async () => {
        await store('a', ['2025-09-06 Tottenham v Rowan 2-0']);
        const { remarks } = await store('b', [], { players: [{ ...player, team: { name: 'Spurs' } }] });
        expect(remarks[0].reason).toMatch('"Spurs" is no team of eng.1 2025/26');
    });
});
