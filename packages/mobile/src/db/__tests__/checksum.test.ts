import { readFileSync } from 'node:fs';
import path from 'node:path';
import { packLeague, unpackLeague } from '@football-filter/shared';
import { someLeague } from '@/__tests__/support/someLeagues';
import { TestSqlFile } from '@/__tests__/support/testSqlFile';
import { withChecksum, verifyChecksum } from '../checksum';

function releasedRow() {
    const file = new TestSqlFile(new Uint8Array(readFileSync(path.join(__dirname, '../../__tests__/release-1.0/football.db'))));
    return new Uint8Array(file.database.exec('SELECT packed FROM leagues')[0].values[0][0] as Uint8Array);
}

it('gives back the league that was stored', async () => {
    const packed = packLeague(someLeague('es.1'));
    expect(await verifyChecksum(await withChecksum(packed))).toEqual(packed);
});

it('gives a row of version 1.0 its scorelines, and can store it again', async () => {
    const upgraded = (await verifyChecksum(releasedRow()))!;
    const { histories, scorelines, figures } = unpackLeague(upgraded);
    expect(histories.length).toBeGreaterThan(0);
    expect([...scorelines]).toEqual([...histories].map((side) => 16 * figures[0][side] + figures[0][side ^ 1]));
    expect(await verifyChecksum(await withChecksum(upgraded))).toEqual(upgraded);
});

it.each([
    ['a row', () => withChecksum(packLeague(someLeague('es.1')))],
    ['a row of version 1.0', async () => releasedRow()],
])('refuses %s with any one byte changed, cut short anywhere, or wiped', async (_name, stored) => {
    const bytes = await stored();
    const changed = Array.from(bytes, (_, at) => bytes.map((byte, other) => (other === at ? byte ^ 1 : byte)));
    const cut = Array.from(bytes, (_, at) => bytes.slice(0, at));
    const opened = await Promise.all([...changed, ...cut, new Uint8Array(bytes.length)].map(verifyChecksum));
    expect(opened.filter((packed) => packed !== null)).toEqual([]);
});
