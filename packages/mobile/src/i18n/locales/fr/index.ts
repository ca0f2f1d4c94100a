import account from './account.json';
import builder from './builder.json';
import common from './common.json';
import criteria from './criteria.json';
import favourites from './favourites.json';
import filters from './filters.json';
import leaders from './leaders.json';
import leagueProfile from './leagueProfile.json';
import leagues from './leagues.json';
import measures from './measures.json';
import proof from './proof.json';
import results from './results.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sync from './sync.json';

export const fr = {
    account,
    builder,
    common,
    criteria,
    favourites,
    filters,
    leaders,
    leagueProfile,
    leagues,
    measures,
    proof,
    results,
    settings,
    sharing,
    sync,
};
