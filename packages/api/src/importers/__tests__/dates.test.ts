import { DAY, HOUR } from '@football-filter/shared';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import type { ReadOptions } from '..';
import { CATALOGUE } from '../../catalogue';
import { kickoffOf } from '../fields/kickoff';
import { dateOf, read, skippedLines, timeOf } from './support';

const onDates = (dates: string[], options: ReadOptions & { path?: string } = {}) =>
    read(['date;home;away', ...dates.map((date) => `${date};Alpha;Beta`)], { league: 'es.1', ...options });

describe('dates', () => {
    it.each([
        ['14/08/10', '2010-08-14'],
        ['14/08/93', '1993-08-14'],
        ['17/08/2002', '2002-08-17'],
        ['08.11.2026', '2026-11-08'],
        ['2025-08-15', '2025-08-15'],
        ['2025/8/5', '2025-08-05'],
        ['20250815', '2025-08-15'],
        ['15-Aug-25', '2025-08-15'],
        ['Friday, August 15th, 2025', '2025-08-15'],
        ['15 de agosto de 2025', '2025-08-15'],
        ['15 Ağustos 2025', '2025-08-15'],
        ['45884', '2025-08-15'],
        ['2025-08-15 00:00:00', '2025-08-15'],
    ])('reads %s, with no time', (text, date) => {
        const [match] = onDates([text]).matches;
        expect([dateOf(match), match.timeKnown]).toEqual([date, false]);
    });

    it('reads a whole file month first where it plainly is', () => {
        expect(onDates(['8/9/2025', '8/16/2025']).matches.map(dateOf)).toEqual(['2025-08-09', '2025-08-16']);
        expect(onDates(['8/9/2025', '16/8/2025']).matches.map(dateOf)).toEqual(['2025-09-08', '2025-08-16']);
    });

    it('skips dates that are missing, partial or not in the calendar', () => {
        expect(skippedLines(onDates(['16/08/2025', '31/02/2025', '', '16/08', '08/16/2025', '01/01/0025']))).toEqual([
            3, 4, 5, 6, 7,
        ]);
    });
});

describe('times', () => {
    it.each([
        ['15/08/2025 21:00', {}, '2025-08-15T19:00'],
        ['15/12/2025 21.00', {}, '2025-12-15T20:00'],
        ['8/15/2025 9:00 PM', {}, '2025-08-15T19:00'],
        ['45884.875', {}, '2025-08-15T19:00'],
        ['15/08/2025 21:00', { timezone: 'America/Bogota' }, '2025-08-16T02:00'],
        ['15/08/2025 21:00', { path: 'la-liga-2025-UTC.csv' }, '2025-08-15T21:00'],
        ['2025-08-15T21:00:00.000Z', { timezone: 'America/Bogota' }, '2025-08-15T21:00'],
        ['2025-08-15T00:00:00Z', {}, '2025-08-15T00:00'],
        ['2025-08-15 21:00-03:30', {}, '2025-08-16T00:30'],
    ])('reads %s with %j', (text, options, time) => {
        const [match] = onDates([text], options).matches;
        expect([timeOf(match), match.timeKnown]).toEqual([time, true]);
    });

    it('keeps a match whose time cannot be read, and says so', () => {
        const batch = onDates(['15/08/2025 25:61']);
        expect(batch).toMatchObject({ matches: [{ timeKnown: false }], remarks: [{ line: 2, skipped: false }] });
    });

    it("puts an unknown time at the league's noon, within the same date in UTC", () => {
        expect(timeOf(onDates(['15/08/2025']).matches[0])).toBe('2025-08-15T10:00');
        expect(timeOf(onDates(['15/01/2025'], { league: 'nz.1' }).matches[0])).toBe('2025-01-15T00:00');
    });

    it('agrees with luxon in every zone of the catalogue, changes of the clocks included', () => {
        const zones = fc.constantFrom(...CATALOGUE.map(({ timeZone }) => timeZone));
        fc.assert(
            fc.property(zones, fc.integer({ min: 18_000, max: 21_000 }), fc.integer({ min: 4, max: 22 }), (zone, days, hour) => {
                const expected = DateTime.fromISO(new Date(days * DAY + hour * HOUR).toISOString().slice(0, 16), { zone });
                expect(kickoffOf(days * DAY, { sinceMidnight: hour * HOUR }, zone).kickoff).toBe(expected.toMillis());
            }),
            { seed: 2, numRuns: 1000 }
        );
    });
});

describe('seasons', () => {
    const seasonsOn = (dates: string[], league = 'es.1') => onDates(dates, { league }).matches.map(({ season }) => season);

    it("are of the league's kind where the file has none", () => {
        const dates = ['25/05/2025', '26/07/2025', '01/02/2026'];
        expect(seasonsOn(dates)).toEqual(['2024/25', '2025/26', '2025/26']);
        expect(seasonsOn(dates, 'br.1')).toEqual(['2025', '2025', '2026']);
    });

    it('run on while play does, whatever the order of the rows', () => {
        expect(seasonsOn(['12/09/2020', '19/07/2020', '04/07/2020', '28/06/2020'])).toEqual([
            '2020/21',
            '2019/20',
            '2019/20',
            '2019/20',
        ]);
        expect(seasonsOn(['27/12/2020', '07/01/2021', '29/05/2021'], 'br.1')).toEqual(['2020', '2020', '2021']);
    });

    it('are written one way, and a lone year does not make a split season a calendar one', () => {
        const rows = ['2025-26', '2025/2026', '25/26', '2025', '2026'].map((season) => `es.1,${season},2026-02-01,Alpha,Beta`);
        const { matches } = read(['league,season,date,home,away', ...rows]);
        expect(matches.map(({ season }) => season)).toEqual(Array(5).fill('2025/26'));
    });
});
