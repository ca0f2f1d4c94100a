import { STAGE_NAMES, type TableSection } from '@football-filter/shared';

/** One of the groups that a league splits into, in which each team meets each other so many times. */
export interface SectionFormat extends TableSection {
    meetings: number;
}

/** How a league's season is played. It fills in what sources leave unsaid, such as where the regular season ends. */
export interface SeasonFormat {
    /** The first season in which the league was played so. */
    since: number;
    /** In the regular season, or in each tournament. */
    matchesPerTeam?(teamCount: number): number;
    /** The names of a season's two tournaments: that of January to June, and that of July to December. */
    tournaments?: [string, string];
    /** From top to bottom. */
    split?: SectionFormat[];
    /** Two conferences have a table each, though they also play each other. */
    conferences?: true;
}

const { apertura, clausura, championshipGroup, europeanPlacesGroup, relegationGroup } = STAGE_NAMES;
const APERTURA_FIRST: Pick<SeasonFormat, 'tournaments'> = { tournaments: [apertura, clausura] };
const CLAUSURA_FIRST: Pick<SeasonFormat, 'tournaments'> = { tournaments: [clausura, apertura] };

const meetings = (times: number, since = 0): SeasonFormat => ({ since, matchesPerTeam: (teamCount) => times * (teamCount - 1) });
const matches = (count: number, since: number): SeasonFormat => ({ since, matchesPerTeam: () => count });

const section =
    (name: string) =>
    (size: number, times: number, halved?: TableSection['halved']): SectionFormat => ({ name, size, meetings: times, halved });
const [top, middle, bottom] = [championshipGroup, europeanPlacesGroup, relegationGroup].map(section);

const HOME_AND_AWAY =
    'br.1 cn.1 de.1 de.2 eng.1 eng.2 eng.3 eng.4 eng.5 es.1 es.2 fr.1 fr.2 it.1 it.2 jp.1 nl.1 no.1 pl.1 pt.1 ru.1 se.1 tr.1';

/** For each league, oldest first. Those of football-data.co.uk are all here, since its files name no rounds. */
const FORMATS: Record<string, SeasonFormat[]> = {
    ...Object.fromEntries(HOME_AND_AWAY.split(' ').map((id) => [id, [meetings(2)]])),
    'ar.1': [{ ...matches(16, 2025), ...APERTURA_FIRST, conferences: true }],
    'ar.2': [{ since: 2023, conferences: true }],
    'at.1': [
        { ...meetings(2, 2018), split: [top(6, 2, 'down'), bottom(6, 2, 'down')] },
        { ...meetings(2, 2026), split: [top(6, 2), bottom(6, 2)] },
    ],
    'be.1': [meetings(2), { ...meetings(2, 2023), split: [top(6, 2, 'up'), middle(6, 2, 'up'), bottom(4, 2)] }, meetings(2, 2026)],
    'ch.1': [{ ...meetings(3, 2023), split: [top(6, 1), bottom(6, 1)] }],
    'co.1': [meetings(1, 2024), matches(20, 2025), meetings(1, 2026)].map((format) => ({ ...format, ...APERTURA_FIRST })),
    'co.2': [{ ...matches(16, 2022), ...APERTURA_FIRST }],
    'cr.1': [{ ...meetings(2, 2018), ...CLAUSURA_FIRST }],
    'dk.1': [meetings(2, 2016), { ...meetings(2, 2020), split: [top(6, 2), bottom(6, 2)] }],
    'fi.1': [
        meetings(2, 2019),
        { ...meetings(2, 2021), split: [top(6, 1), bottom(6, 1)] },
        { ...meetings(2, 2025), split: [top(6, 2), bottom(6, 1)] },
    ],
    'gr.1': [
        meetings(2),
        { ...meetings(2, 2019), split: [top(6, 2), bottom(8, 1)] },
        { ...meetings(2, 2024), split: [top(4, 2), middle(4, 2, 'up'), bottom(6, 2)] },
    ],
    'ie.1': [meetings(4, 2018)],
    'mx.1': [{ ...meetings(1), ...CLAUSURA_FIRST }],
    'mx.2': [{ ...meetings(1, 2020), ...CLAUSURA_FIRST }],
    'py.1': [{ ...meetings(2, 2021), ...APERTURA_FIRST }],
    'ro.1': [meetings(2), { ...meetings(2, 2020), split: [top(6, 2, 'up'), bottom(10, 1, 'up')] }],
    'sco.1': [{ ...meetings(3, 2000), split: [top(6, 1), bottom(6, 1)] }],
    'sco.2': [meetings(4)],
    'sco.3': [meetings(4)],
    'sco.4': [meetings(4)],
    'us.1': [{ ...matches(34, 2011), conferences: true }],
    'us.2': [{ since: 2022, conferences: true }],
    've.1': [{ ...meetings(1, 2024), ...APERTURA_FIRST }],
};

export function formatOf(leagueId: string, season: string): SeasonFormat | undefined {
    return FORMATS[leagueId]?.findLast(({ since }) => parseInt(season) >= since);
}
