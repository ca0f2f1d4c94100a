-- Football data is kept as each source states it, and all that is served is derived from that.
-- Times are milliseconds since 1970. A region is a country, with any neighbour whose clubs play there, or INT.

ALTER TABLE matches RENAME TO released_matches;
ALTER INDEX matches_pkey RENAME TO released_matches_pkey;

-- A file, by its path, or the feed.
CREATE TABLE sources (
    path text PRIMARY KEY,
    kind text NOT NULL,
    stored_at float8 NOT NULL,
    -- Its present version, the options that it was read with and the report on it, so that it need not be read again.
    content_hash text,
    reading text,
    report json
);

-- What a source says of a region, as JSON. Matches are one list for each field, so a new figure needs no migration.
CREATE TABLE statements (
    path text REFERENCES sources ON DELETE CASCADE,
    region text,
    records text NOT NULL,
    PRIMARY KEY (path, region)
);

CREATE INDEX statements_by_region ON statements (region);

-- Figures that name their match only by a provider's id, and so belong to no region yet.
CREATE TABLE statistics (
    path text REFERENCES sources ON DELETE CASCADE,
    provider_id text,
    record json NOT NULL,
    PRIMARY KEY (provider_id, path)
);

-- The feed's latest word on each match.
CREATE TABLE feed_matches (
    key text PRIMARY KEY,
    path text NOT NULL DEFAULT 'feed' REFERENCES sources ON DELETE CASCADE,
    region text NOT NULL,
    league_id text NOT NULL,
    kickoff float8 NOT NULL,
    provider_id text,
    match_id text,
    record json NOT NULL
);

CREATE INDEX feed_matches_by_region ON feed_matches (region);
CREATE INDEX feed_matches_by_league ON feed_matches (league_id, kickoff);
CREATE INDEX feed_matches_by_provider ON feed_matches (provider_id);

CREATE TABLE regions (
    code text PRIMARY KEY,
    -- The id that each name of a league or a team had last.
    registry json NOT NULL,
    -- Its teams and aliases, for the competitions between countries.
    clubs text,
    -- The rules that it was derived with. NULL while it waits to be derived.
    derived_with text
);

-- A row outlives its league, so that a revision never comes twice. It is raised in the transaction that changes the league.
CREATE TABLE leagues (
    id text PRIMARY KEY,
    region text NOT NULL,
    revision integer NOT NULL,
    league json,
    has_repeats boolean NOT NULL
);

-- What is served of a league's season, as JSON.
CREATE TABLE seasons (
    league_id text,
    season text,
    region text NOT NULL,
    first_kickoff float8 NOT NULL,
    last_kickoff float8 NOT NULL,
    digest text NOT NULL,
    records text NOT NULL,
    PRIMARY KEY (league_id, season)
);

CREATE INDEX seasons_by_region ON seasons (region);

-- Every match id that has been served, since phones hold them, with the state of its match.
CREATE TABLE matches (
    id text COLLATE "C" PRIMARY KEY,
    -- The id itself, that of the match it turned out to be, or NULL while no source has the match.
    served_as text COLLATE "C",
    region text NOT NULL,
    league_id text NOT NULL,
    season text NOT NULL,
    home_id text NOT NULL,
    away_id text NOT NULL,
    home text NOT NULL,
    away text NOT NULL,
    kickoff float8 NOT NULL,
    time_known boolean NOT NULL,
    status text NOT NULL,
    minute smallint,
    home_goals smallint,
    away_goals smallint,
    ending json,
    provider_ids text[]
);

CREATE INDEX matches_by_region ON matches (region);
CREATE INDEX matches_by_provider ON matches USING gin (provider_ids) WHERE provider_ids IS NOT NULL;

-- The rest carries over what version 1.1 stored. The sample world's own database keeps only its accounts.

DO $$ BEGIN
    IF EXISTS (SELECT FROM sample_progress) THEN
        TRUNCATE released_matches, folded_matches, teams, spellings, club_aliases, players, deductions, league_revisions;
    END IF;
END $$;

INSERT INTO leagues
SELECT league_id,
    CASE prefix
        WHEN 'eng' THEN 'GB-ENG' WHEN 'wal' THEN 'GB-ENG' WHEN 'sco' THEN 'GB-SCT' WHEN 'nir' THEN 'GB-NIR'
        WHEN 'kos' THEN 'XK' WHEN 'li' THEN 'CH' WHEN 'ca' THEN 'US' WHEN 'nz' THEN 'AU'
        WHEN 'uefa' THEN 'INT' WHEN 'copa' THEN 'INT' WHEN 'concacaf' THEN 'INT' WHEN 'caf' THEN 'INT'
        ELSE upper(prefix COLLATE "C")
    END,
    revision, NULL, false
FROM league_revisions, split_part(league_id, '.', 1) AS prefix;

INSERT INTO matches
SELECT known.id, stored.id, region, league_id, season, home_team_id, away_team_id, home.name, away.name,
    round(date_part('epoch', kickoff) * 1000), time_known, status, minute, home_goals, away_goals
FROM (SELECT id, id AS match_id FROM released_matches UNION ALL SELECT * FROM folded_matches AS folded
      WHERE NOT EXISTS (SELECT FROM released_matches WHERE id = folded.id)) AS known
JOIN released_matches AS stored ON stored.id = known.match_id
JOIN leagues ON leagues.id = league_id
JOIN teams AS home ON home.id = home_team_id
JOIN teams AS away ON away.id = away_team_id;

-- Each spelling as a record names it. A provider's id keeps together the spellings that were one team.
CREATE TEMPORARY TABLE team_names ON COMMIT DROP AS
SELECT id, team_id, appearances, 'release:' || number AS provider_id,
    jsonb_strip_nulls(jsonb_build_object('name', name, 'countryCode', nullif(country_code, 'INT'), 'providerId', 'release:' || number)) AS team
FROM (SELECT *, dense_rank() OVER (ORDER BY team_id) AS number FROM spellings) AS numbered;

-- What each source called a team in a season, so that its files know their own rows again.
CREATE TEMPORARY TABLE used_names ON COMMIT DROP AS
SELECT team_id, "leagueId" AS league_id, season, source, array_agg(id) AS spelling_ids, (array_agg(team ORDER BY id))[1] AS team
FROM team_names, jsonb_to_recordset(appearances) AS used ("leagueId" text, season text, source text)
GROUP BY 1, 2, 3, 4;

ANALYZE released_matches, team_names, used_names;

-- A match once for each source that gave a part of it, with that part. Half-time of a 0-0 was inferred, not given.
CREATE TEMPORARY TABLE given ON COMMIT DROP AS
SELECT stored.id, stored.league_id, stored.season, stage, play_off, time_known, status, minute, home_goals, away_goals,
    round(date_part('epoch', kickoff) * 1000) AS kickoff,
    CASE giver WHEN 'football-data' THEN 'football-data.co.uk' WHEN 'openfootball' THEN giver WHEN 'feed' THEN giver ELSE 'csv' END AS kind,
    CASE WHEN home_spelling_id <> ALL (home_used.spelling_ids) THEN home_used.team ELSE home.team END AS home,
    CASE WHEN away_spelling_id <> ALL (away_used.spelling_ids) THEN away_used.team ELSE away.team END AS away,
    CASE WHEN half_time THEN home_goals_ht END AS home_goals_ht,
    CASE WHEN half_time THEN away_goals_ht END AS away_goals_ht,
    CASE WHEN corners THEN home_corners END AS home_corners,
    CASE WHEN corners THEN away_corners END AS away_corners,
    CASE WHEN yellow_cards THEN home_yellow_cards END AS home_yellow_cards,
    CASE WHEN yellow_cards THEN away_yellow_cards END AS away_yellow_cards,
    CASE WHEN red_cards THEN home_red_cards END AS home_red_cards,
    CASE WHEN red_cards THEN away_red_cards END AS away_red_cards,
    CASE WHEN names_referee THEN referee END AS referee
FROM released_matches AS stored
CROSS JOIN LATERAL (SELECT stored.source UNION SELECT value FROM jsonb_each_text(credits)) AS givers (giver)
CROSS JOIN LATERAL (
    SELECT giver = coalesce(credits ->> 'half-time score', stored.source)
            AND (status <> 'finished' OR home_goals + away_goals IS DISTINCT FROM 0) AS half_time,
        giver = coalesce(credits ->> 'corners', stored.source) AS corners,
        giver = coalesce(credits ->> 'yellow cards', stored.source) AS yellow_cards,
        giver = coalesce(credits ->> 'red cards', stored.source) AS red_cards,
        giver = coalesce(credits ->> 'referee', stored.source) AS names_referee
) AS gives
JOIN team_names AS home ON home.id = home_spelling_id
JOIN team_names AS away ON away.id = away_spelling_id
LEFT JOIN used_names AS home_used
    ON (home_used.team_id, home_used.league_id, home_used.season, home_used.source) = (home_team_id, stored.league_id, stored.season, giver)
LEFT JOIN used_names AS away_used
    ON (away_used.team_id, away_used.league_id, away_used.season, away_used.source) = (away_team_id, stored.league_id, stored.season, giver);

-- No paths were kept, so each league of each kind of file becomes a source. A file takes its rows over when it is imported again.
CREATE TEMPORARY TABLE released_lists ON COMMIT DROP AS
SELECT 'release:' || kind || '/' || league_id AS path, kind, region, 'matches' AS list, json_build_object(
    'line', json_agg(0), 'leagueId', json_agg(league_id), 'season', json_agg(season), 'stage', json_agg(stage),
    'playOff', json_agg(play_off), 'kickoff', json_agg(kickoff), 'timeKnown', json_agg(time_known),
    'home', json_agg(home), 'away', json_agg(away), 'status', json_agg(status), 'referee', json_agg(referee),
    'homeGoals', json_agg(home_goals), 'awayGoals', json_agg(away_goals),
    'homeGoalsHT', json_agg(home_goals_ht), 'awayGoalsHT', json_agg(away_goals_ht),
    'homeCorners', json_agg(home_corners), 'awayCorners', json_agg(away_corners),
    'homeYellowCards', json_agg(home_yellow_cards), 'awayYellowCards', json_agg(away_yellow_cards),
    'homeRedCards', json_agg(home_red_cards), 'awayRedCards', json_agg(away_red_cards)) AS records
FROM (SELECT given.*, region FROM given JOIN leagues ON leagues.id = league_id WHERE kind <> 'feed' ORDER BY kind, league_id, kickoff) AS dated
GROUP BY kind, league_id, region
UNION ALL
SELECT 'release:csv/' || league_id, 'csv', region, 'players', json_agg(json_build_object(
    'line', 0, 'leagueId', league_id, 'season', season, 'name', name, 'team', team,
    'goals', goals, 'assists', assists, 'yellowCards', yellow_cards))
FROM players JOIN leagues ON leagues.id = league_id JOIN team_names ON team_names.id = spelling_id
GROUP BY league_id, region
UNION ALL
SELECT 'release:csv/' || league_id, 'csv', region, 'deductions', json_agg(json_build_object(
    'line', 0, 'leagueId', league_id, 'season', season, 'team', team, 'points', points))
FROM deductions JOIN leagues ON leagues.id = league_id JOIN team_names ON team_names.id = spelling_id
GROUP BY league_id, region
UNION ALL
-- These were stored without case or accents. As the lowest kind of list they name no team.
SELECT 'release:' || kind || '/aliases-' || country_code, 'openfootball', country_code, 'aliases', json_agg(json_build_object(
    'line', 0, 'countryCode', country_code, 'name', club, 'aliases', aliases))
FROM (SELECT CASE list WHEN 'openfootball' THEN list ELSE 'csv' END AS kind, country_code, club, json_agg(alias) AS aliases
      FROM club_aliases GROUP BY 1, 2, 3) AS clubs
GROUP BY kind, country_code;

INSERT INTO sources
SELECT path, kind, round(date_part('epoch', now()) * 1000)
FROM (SELECT path, kind FROM released_lists UNION SELECT kind, kind FROM given WHERE kind = 'feed') AS released;

INSERT INTO statements SELECT path, region, json_object_agg(list, records) FROM released_lists GROUP BY path, region;

INSERT INTO feed_matches (key, region, league_id, kickoff, match_id, record)
SELECT given.id, region, league_id, kickoff, given.id, json_strip_nulls(json_build_object(
    'key', given.id, 'line', 0, 'leagueId', league_id, 'season', season, 'stage', stage, 'playOff', play_off,
    'kickoff', kickoff, 'timeKnown', time_known, 'home', home, 'away', away, 'status', status, 'minute', minute, 'referee', referee,
    'homeGoals', home_goals, 'awayGoals', away_goals, 'homeGoalsHT', home_goals_ht, 'awayGoalsHT', away_goals_ht,
    'homeCorners', home_corners, 'awayCorners', away_corners,
    'homeYellowCards', home_yellow_cards, 'awayYellowCards', away_yellow_cards,
    'homeRedCards', home_red_cards, 'awayRedCards', away_red_cards))
FROM given JOIN leagues ON leagues.id = league_id WHERE kind = 'feed';

-- Teams keep their ids, and every region waits to be derived.
INSERT INTO regions (code, registry)
SELECT region, json_build_object('teams', coalesce(json_agg(json_build_array(key, team_id) ORDER BY starts_with(key, 'name:'))
    FILTER (WHERE key IS NOT NULL), '[]'), 'leagues', '[]'::json)
FROM (SELECT region FROM statements UNION SELECT region FROM leagues) AS in_use
LEFT JOIN (
    SELECT DISTINCT region, key, team_id
    FROM (SELECT region, home_id FROM matches UNION SELECT region, away_id FROM matches) AS playing (region, team_id)
    JOIN team_names USING (team_id), unnest(ARRAY[id, provider_id, 'name:' || (team ->> 'name')]) AS key
) AS keys USING (region)
GROUP BY region;

DROP FUNCTION current_match_id;
DROP TABLE released_matches, folded_matches, teams, spellings, club_aliases, players, deductions, league_revisions,
    imported_content, sample_progress;
