CREATE TABLE teams (
    id text PRIMARY KEY,
    name text NOT NULL,
    country_code text NOT NULL
);

CREATE TABLE matches (
    id text PRIMARY KEY,
    league_id text NOT NULL,
    season text NOT NULL,
    stage text,
    play_off boolean NOT NULL,
    kickoff timestamptz NOT NULL,
    time_known boolean NOT NULL,
    home_team_id text NOT NULL,
    away_team_id text NOT NULL,
    status text NOT NULL,
    minute smallint,
    home_goals smallint,
    away_goals smallint,
    home_goals_ht smallint,
    away_goals_ht smallint,
    home_corners smallint,
    away_corners smallint,
    home_yellow_cards smallint,
    away_yellow_cards smallint,
    home_red_cards smallint,
    away_red_cards smallint,
    referee text
);

CREATE INDEX matches_by_league ON matches (league_id, kickoff);

CREATE TABLE players (
    league_id text NOT NULL,
    season text NOT NULL,
    team_id text NOT NULL,
    name text NOT NULL,
    goals smallint,
    assists smallint,
    yellow_cards smallint,
    PRIMARY KEY (league_id, season, team_id, name)
);

CREATE TABLE deductions (
    league_id text NOT NULL,
    season text NOT NULL,
    team_id text NOT NULL,
    points smallint NOT NULL,
    PRIMARY KEY (league_id, season, team_id)
);

-- Raised in the transaction that changes a league, so that every instance sees which snapshots are stale.
CREATE TABLE league_revisions (
    league_id text PRIMARY KEY,
    revision integer NOT NULL
);
