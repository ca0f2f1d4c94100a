import { isPassedOver, readBatch, UnreadableFile } from '..';
import { LIMITS } from '../limits';
import { read } from './support';

const withHome = (name: string) => `league,date,home,away\nde.1,2025-08-16,${name},Mainz\n`;
const homeIn = (bytes: Uint8Array, encoding?: string) => readBatch({ path: 'a.csv', bytes }, { encoding }).matches[0].home.name;

describe('encodings', () => {
    it('refuses a legacy encoding by naming --encoding, and reads it with one', () => {
        const bytes = Buffer.from(withHome('K\xf6ln \x8aibenik'), 'latin1');
        expect(() => homeIn(bytes)).toThrow('--encoding');
        expect(homeIn(bytes, 'windows-1252')).toBe('Köln Šibenik');
        expect(homeIn(Buffer.from(withHome('Be\xfeikta\xfe'), 'latin1'), 'windows-1254')).toBe('Beşiktaş');
    });

    it.each(['\ufeff', ''])('does the same for UTF-16', (mark) => {
        const bytes = Buffer.from(mark + withHome('Ulm'), 'utf16le');
        expect(() => homeIn(bytes)).toThrow('--encoding');
        expect(homeIn(bytes, 'utf-16le')).toBe('Ulm');
    });

    it.each([withHome('Köln'), withHome('Beşiktaş'), `\ufeff${withHome('Ulm')}`])(
        'never garbles UTF-8 under a wrong --encoding',
        (text) => {
            expect(() => homeIn(Buffer.from(text), 'windows-1252')).toThrow('--encoding');
        }
    );
});

describe('refusals', () => {
    it.each([
        ['', 'it is empty'],
        ['<!DOCTYPE html>\n<title>404</title>', 'it is a web page'],
        ['name,price\nbread,2\n', 'CSV with known columns'],
        ['Buy milk.\nCall home.\n', 'it is not Football.TXT'],
        ['league,date,home,away\neng.1,soon,Leeds,Hull\n', 'line 2: the date "soon" cannot be read; and no other line can be read'],
    ])('names the cause for %j', (text, cause) => {
        expect(() => read(text)).toThrow(UnreadableFile);
        expect(() => read(text)).toThrow(cause);
    });

    it('refuses a file past its limits', () => {
        expect(() => readBatch({ path: 'a.csv', bytes: new Uint8Array(LIMITS.bytes.most + 1) })).toThrow('larger than 100 MB');
        expect(() => read(withHome('Ulm') + '\n'.repeat(2_000_000))).toThrow('over 2,000,000 lines');
        expect(() => read(withHome('Ulm') + 'de.1\n'.repeat(250_000))).toThrow('over 250,000 rows');
        expect(() => read(withHome('Ulm') + ','.repeat(70_000))).toThrow('line 3: the row is longer than 64 KB');
    });

    it.each([{ league: 'eng.9' }, { timezone: 'Mars/Olympus' }, { encoding: 'morse' }])('names the option for %j', (options) => {
        expect(() => read(withHome('Ulm'), options)).toThrow(`--${Object.keys(options)[0]} "${Object.values(options)[0]}"`);
    });

    it("keeps a file's control codes out of the report", () => {
        expect(() => read(withHome('\u001b[2JUlm'))).toThrow('the home team " [2JUlm" is not a name');
    });
});

describe('isPassedOver', () => {
    it.each([
        'README.md',
        'a/LICENSE',
        'notes.txt',
        'a/.git',
        '~$E0.csv',
        'E0.csv.part',
        'eng.leagues.txt',
        'eg.clubs.lang.ar.txt',
        'espana/2023-24/squads/alaves.txt',
        'clubs/0-world/at.txt',
    ])('passes over %s', (path) => expect(isPassedOver(path)).toBe(true));

    it.each(['.data/E0.csv', 'notes.csv', 'eng.clubs.txt', '1-premierleague.txt', 'results.xlsx', 'leagues', 'squads/players.csv'])(
        'does not pass over %s',
        (path) => expect(isPassedOver(path)).toBe(false)
    );
});
