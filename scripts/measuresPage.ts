import { writeFileSync } from 'node:fs';
import { MEASURE_CATEGORIES, MEASURES } from '@football-filter/shared';
import wording from '../packages/mobile/src/i18n/locales/en/measures.json';

const keys = Object.keys(MEASURES) as (keyof typeof MEASURES)[];
const rows = MEASURE_CATEGORIES.flatMap((category) =>
    keys
        .filter((key) => MEASURES[key].category === category)
        .map((key) => `| \`${key}\` | ${category} | ${wording[key].name} | ${wording[key].definition} |`)
);

writeFileSync(
    'docs/measures.md',
    `# Measures

A criterion's \`measureKey\` is one of these. \`npm run docs:measures\` makes this page from the code.

| Key | Category | Name | Definition |
| --- | --- | --- | --- |
${rows.join('\n')}
`
);
