import { readFileSync } from 'node:fs';
import path from 'node:path';
import { packLeague } from '@football-filter/shared';
import { someLeague } from '@/__tests__/support/someLeagues';
import { TestSqlFile } from '@/__tests__/support/testSqlFile';
import { withChecksum } from '../checksum';
import { openLeague } from '../openLeague';

async function releasedRow(version: string) {
    const file = new TestSqlFile(
        new Uint8Array(readFileSync(path.join(__dirname, `../../__tests__/release-${version}/football.db`)))
    );
    return new Uint8Array(file.database.exec('SELECT packed FROM leagues ORDER BY length(packed)')[0].values[0][0] as Uint8Array);
}

describe.each([
    ['a row', false, () => withChecksum(packLeague(someLeague('es.1')))],
    ['a row of version 1.0', true, () => releasedRow('1.0')],
    ['a row of version 1.1', true, () => releasedRow('1.1')],
])('%s', (_name, upgraded, stored) => {
    it('opens, and can be stored again', async () => {
        const opened = (await openLeague(await stored()))!;
        expect(opened.upgraded).toBe(upgraded);
        expect(await openLeague(await withChecksum(opened.packed))).toMatchObject({ packed: opened.packed, upgraded: false });
    });

    it('is refused with any one byte changed, cut short anywhere, or wiped', async () => {
        const bytes = await stored();
        const changed = Array.from(bytes, (_, at) => bytes.map((byte, other) => (other === at ? byte ^ 1 : byte)));
        const cut = Array.from(bytes, (_, at) => bytes.slice(0, at));
        const opened = await Promise.all([...changed, ...cut, new Uint8Array(bytes.length)].map(openLeague));
        expect(opened.filter((league) => league !== null)).toEqual([]);
    });
});
