import { writeFileSync } from 'node:fs';
import { MEASURE_CATEGORIES, MEASURE_KEYS, MEASURES, type MeasureCategory } from '@football-filter/shared';
import wording from '../packages/mobile/src/i18n/locales/en/measures.json';

const HEADINGS: Record<MeasureCategory, string> = {
    goals: 'Goals',
    corners: 'Corners',
    cards: 'Cards and fouls',
    shots: 'Shots and expected goals',
    firstHalf: 'First half',
    streak: 'Streaks',
    table: 'Table',
};

function sectionOf(category: MeasureCategory): string {
    const rows = MEASURE_KEYS.filter((key) => MEASURES[key].category === category).map(
        (key) => `| \`${key}\` | ${wording[key].name} | ${wording[key].definition} |`
    );
    return [`## ${HEADINGS[category]}`, '', '| Key | Name | Definition |', '| --- | --- | --- |', ...rows].join('\n');
}

writeFileSync(
    'docs/measures.md',
    `# Measures

A criterion's \`measureKey\` is one of these ${MEASURE_KEYS.length}. \`npm run docs:measures\` makes this page from the code.

- Figures cover 90 minutes. A match that lacks a figure has no value, and never counts as 0.
- Cards are as each source counts them. In most, a second yellow is two yellows and a red; football-data.co.uk's English and
  Scottish files count only the red.
- Table measures read the team's own group, and have no value before its first match, except \`tablePlayed\`.

${MEASURE_CATEGORIES.map(sectionOf).join('\n\n')}
`
);
