import { matchWith, WON } from '@/__tests__/support/matches';
import { i18n } from '..';
import { createFormats } from '../formats';
import { clockText, scoreText } from '../matchText';

const t = i18n.getFixedT('en');
const formats = createFormats('en', { languageTag: 'en-GB', regionCode: 'GB' });
const level = (goals: number | null) => ({ ...WON, homeGoals: goals, awayGoals: goals });

it.each([
    [WON, '2–1', 'FT'],
    [{ ...level(2), ending: { extraTime: [3, 2], shootOut: null } }, '3–2 aet', 'aet'],
    [{ ...level(0), ending: { extraTime: null, shootOut: [3, 4] } }, '0–0, 3–4 pens', '3–4 pens'],
    [{ ...level(null), ending: { extraTime: [1, 1], shootOut: [5, 4] } }, '1–1, 5–4 pens', '5–4 pens'],
    [{ ...level(2), status: 'live', minute: 104, ending: { extraTime: [3, 2], shootOut: null } }, '3–2', '104′'],
    [{ timeKnown: false }, null, 'TBC'],
])('words %j as %s, with %s for a clock', (state, score, clock) => {
    const match = matchWith(state as any);
    expect([scoreText(t, match), clockText(t, formats, match)]).toEqual([score, clock]);
});
