/** How long a league's regular season is. It shows where play-offs and second phases begin in a source that names no rounds. */
export interface SeasonFormat {
    /** The first season in which the league was played so. */
    since: number;
    matchesPerTeam(teamCount: number): number;
    /** The names of a season's two tournaments: that of January to June, and that of July to December. */
    tournaments?: [string, string];
}

const meetings = (times: number, since = 0): SeasonFormat => ({ since, matchesPerTeam: (teamCount) => times * (teamCount - 1) });
const matches = (count: number, since: number): SeasonFormat => ({ since, matchesPerTeam: () => count });

const HOME_AND_AWAY =
    'be.1 br.1 cn.1 de.1 de.2 eng.1 eng.2 eng.3 eng.4 eng.5 es.1 es.2 fr.1 fr.2 gr.1 it.1 it.2 jp.1 nl.1 no.1 pl.1 pt.1 ro.1 ru.1 se.1 tr.1';

/** Every league that football-data.co.uk publishes. */
const FORMATS: Record<string, SeasonFormat> = {
    ...Object.fromEntries(HOME_AND_AWAY.split(' ').map((id) => [id, meetings(2)])),
    'ar.1': { ...matches(16, 2025), tournaments: ['Apertura', 'Clausura'] },
    'at.1': meetings(2, 2018),
    'ch.1': meetings(3, 2023),
    'dk.1': meetings(2, 2016),
    'fi.1': meetings(2, 2019),
    'ie.1': meetings(4, 2018),
    'mx.1': { ...meetings(1), tournaments: ['Clausura', 'Apertura'] },
    'sco.1': meetings(3, 2000),
    'sco.2': meetings(4),
    'sco.3': meetings(4),
    'sco.4': meetings(4),
    'us.1': matches(34, 2011),
};

export function formatOf(leagueId: string, season: string): SeasonFormat | undefined {
    const format: SeasonFormat | undefined = FORMATS[leagueId];
    return format && parseInt(season) >= format.since ? format : undefined;
}
