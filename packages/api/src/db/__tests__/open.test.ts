import { spawnSync } from 'node:child_process';
import { hostname } from 'node:os';
import { temporaryFolder } from '../../__tests__/support/folders';
import { DatabaseInUseError, DatabaseUnavailableError } from '../database';
import { lockFolder } from '../folderLock';
import { openDatabase } from '../open';

const lockedBy = (owner: string) => temporaryFolder({ 'lock/held': '', 'lock-owner': owner });

it('keeps an embedded database to one opener, and its data for the next, also after a first start was cut short', async () => {
    const folder = temporaryFolder({ 'postgres.new/PG_VERSION': 'half-made' });
    const first = await openDatabase(folder);
    await first.query(`INSERT INTO accounts (email, password_hash) VALUES ('fan@example.com', '')`);
    await expect(openDatabase(folder)).rejects.toThrow(DatabaseInUseError);
    await first.close();

    const second = await openDatabase(folder);
    expect(await second.query('SELECT email FROM accounts')).toEqual([{ email: 'fan@example.com' }]);
    await second.close();
});

it('takes over at once the lock of a process that died', async () => {
    const { pid } = spawnSync(process.execPath, ['--version']);
    const unlock = await lockFolder(lockedBy(`${pid}@${hostname()}`));
    await expect(unlock()).resolves.toBeUndefined();
});

it('respects the lock of a living process, and one from another machine', async () => {
    await expect(lockFolder(lockedBy(`${process.ppid}@${hostname()}`))).rejects.toThrow(DatabaseInUseError);
    await expect(lockFolder(lockedBy(`${process.pid}@elsewhere`))).rejects.toThrow(DatabaseInUseError);
});

it('refuses another kind of URL, and does not repeat its password', async () => {
    await expect(openDatabase('mysql://me:hunter2@localhost/db')).rejects.toThrow(
        /^The database must be a postgres:\/\/ URL or a folder.$/
    );
});

it('names the folder of a damaged database, and leaves it unlocked', async () => {
    const folder = temporaryFolder({ 'postgres/PG_VERSION': 'junk' });
    await expect(openDatabase(folder)).rejects.toThrow(`The database in ${folder} does not start`);
    await expect((await lockFolder(folder))()).resolves.toBeUndefined();
});

it('says that a server does not answer', async () => {
    const url = `postgres:///football?host=${encodeURIComponent(temporaryFolder())}`;
    await expect(openDatabase(url)).rejects.toThrow(DatabaseUnavailableError);
});
