import { DAY, MINUTE } from '@football-filter/shared';
import { calendarDayIn } from '../calendarDays';

// Each of these weeks has a change of clocks; Santiago's falls at midnight.
it.each([
    ['Europe/London', '2027-03-25'],
    ['America/Santiago', '2027-04-01'],
    ['Australia/Lord_Howe', '2027-10-01'],
    ['Pacific/Chatham', '2027-04-01'],
])('gives the date that a formatter shows, in %s', (timeZone, start) => {
    const calendarDay = calendarDayIn(timeZone);
    const { format } = new Intl.DateTimeFormat('sv-SE', { timeZone });
    for (let kickoff = Date.parse(start); kickoff < Date.parse(start) + 7 * DAY; kickoff += 15 * MINUTE) {
        expect(calendarDay({ kickoff, timeKnown: true })).toBe(Date.parse(format(kickoff)) / DAY);
    }
});

it('keeps a date with no time the same in every zone', () => {
    const kickoff = Date.parse('2027-01-09T15:00:00Z');
    expect(calendarDayIn('Pacific/Auckland')({ kickoff, timeKnown: false })).toBe(Date.parse('2027-01-09') / DAY);
});
