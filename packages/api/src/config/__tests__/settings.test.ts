import path from 'node:path';
import { MINUTE } from '@football-filter/shared';
import { isoTimeSchema, readSettings } from '../settings';

afterEach(() => jest.useRealTimers());

it('keeps data outside the package, unless DATA_DIR says where', () => {
    expect(readSettings({}).dataFolder.startsWith(path.resolve(__dirname, '../../../../..') + path.sep)).toBe(false);
    expect(readSettings({ DATA_DIR: 'here' }).dataFolder).toBe(path.resolve('here'));
});

it('treats an empty variable as unset', () => {
    expect(readSettings({ FEED_TOKEN: '', DATABASE_URL: '' })).toMatchObject({ feedToken: undefined, databaseLocation: undefined });
});

it('starts the clock at FIXED_TIME and lets it run', () => {
    jest.useFakeTimers();
    const { clock } = readSettings({ FIXED_TIME: '2026-03-14T15:00:00Z' });
    jest.advanceTimersByTime(MINUTE);
    expect(clock()).toBe(Date.parse('2026-03-14T15:01:00Z'));
});

it('names every setting that is invalid', () => {
    expect(() => readSettings({ FIXED_TIME: 'tomorrow', TRUST_PROXY: 'true' })).toThrow(/FIXED_TIME.*ISO time.*TRUST_PROXY/);
});

it.each(['2026-03-14', '2026-03-14T00:00', '2026-03-14T00:00Z', '2026-03-14T00:00:00.000Z', '2026-03-14T03:00:00+03:00'])(
    'reads %s as midnight UTC',
    (time) => expect(isoTimeSchema.parse(time)).toBe(Date.UTC(2026, 2, 14))
);

it.each(['2026-02-30', '14/03/2026', '2026'])('refuses %s as a time', (time) => {
    expect(isoTimeSchema.safeParse(time).success).toBe(false);
});
