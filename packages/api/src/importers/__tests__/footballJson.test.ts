import { goalsOf, read, skippedLines, timeOf } from './support';

const match = (fields: object) => ({ round: 'Matchday 1', date: '2025-03-29', team1: 'Bahia', team2: 'Santos', ...fields });
const file = (...matches: unknown[]) => JSON.stringify({ name: 'Brasileiro Série A 2025', matches }, null, 2);

describe('football.json', () => {
    it("reads a match in the league's time, as the same source as Football.TXT", () => {
        const batch = read(file(match({ time: '21:00', score: { ht: [0, 1], ft: [1, 1] } })));
        expect(batch).toMatchObject({
            kind: 'openfootball',
            matches: [{ leagueId: 'br.1', season: '2025', status: 'finished' }],
        });
        expect([timeOf(batch.matches[0]), goalsOf(batch.matches[0])]).toEqual(['2025-03-30T00:00', [1, 1, 0, 1]]);
    });

    it.each([
        [{ score: {} }, 'scheduled', [null, null, null, null]],
        [{ score: { ft: [null, null], p: [null, null] } }, 'scheduled', [null, null, null, null]],
        [{ score: [0, 0] }, 'finished', [0, 0, null, null]],
        [{ score: { ht: [2, 0], ft: [3, 3], et: [4, 4], p: [4, 5] } }, 'finished', [3, 3, 2, 0]],
        [{ score: { et: [2, 1] } }, 'finished', [null, null, null, null]],
        [{ status: 'awarded', score: { ht: [0, 1], ft: [3, 0] } }, 'finished', [3, 0, null, null]],
        [{ status: 'abandoned', score: {} }, 'cancelled', [null, null, null, null]],
    ])('reads %j', (fields, status, goals) => {
        const [record] = read(file(match(fields))).matches;
        expect([record.status, goalsOf(record)]).toEqual([status, goals]);
    });

    it('reads the layout that groups matches by round', () => {
        const rounds = [
            {
                name: 'Final',
                matches: [{ date: '2025-05-25', team1: { name: 'Leeds' }, team2: { name: 'Hull' }, score1: 2, score2: 0 }],
            },
        ];
        const { matches } = read(JSON.stringify({ name: 'English Championship 2024/25', rounds }));
        expect(matches).toMatchObject([{ leagueId: 'eng.2', playOff: true, home: { name: 'Leeds' }, homeGoals: 2 }]);
    });

    it('reports a bad match by its line, and keeps the others', () => {
        const text = file(match({}), match({ team1: 'Vasco', score: { ft: [-1, 0] } }));
        const batch = read(text);
        expect(batch.matches).toHaveLength(1);
        expect(text.split('\n')[skippedLines(batch)[0] - 1]).toContain('Vasco');
    });

    it('refuses other JSON, and JSON that is cut off', () => {
        expect(() => read('{"error": "rate limited"}')).toThrow('neither football.json');
        expect(() => read(file(match({})).slice(0, -9))).toThrow('it is not valid JSON');
    });
});
