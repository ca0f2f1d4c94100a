CREATE TABLE teams (
    id text PRIMARY KEY,
    name text NOT NULL,
    country_code text NOT NULL
);

-- Each name that a source has used, and what is known about it. Teams are worked out from these and the aliases.
CREATE TABLE spellings (
    id text PRIMARY KEY,
    country_code text NOT NULL,
    position integer NOT NULL,
    name text NOT NULL,
    ident_source text,
    team_id text NOT NULL,
    appearances jsonb NOT NULL,
    apart_from jsonb NOT NULL,
    same_as jsonb NOT NULL
);

CREATE INDEX spellings_by_country ON spellings (country_code);

-- Clubs and aliases are kept without case, accents or punctuation. A club is an alias of itself.
CREATE TABLE club_aliases (
    country_code text NOT NULL,
    alias text NOT NULL,
    list text NOT NULL,
    club text NOT NULL,
    PRIMARY KEY (country_code, alias, list, club)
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
    referee text,
    home_spelling_id text NOT NULL DEFAULT '',
    away_spelling_id text NOT NULL DEFAULT '',
    source text NOT NULL DEFAULT '',
    -- The facts that came from another source than `source`, and from which.
    credits jsonb,
    -- What has since been corrected, so that old content cannot bring it back.
    superseded jsonb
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
    spelling_id text NOT NULL DEFAULT '',
    PRIMARY KEY (league_id, season, team_id, name)
);

CREATE TABLE deductions (
    league_id text NOT NULL,
    season text NOT NULL,
    team_id text NOT NULL,
    points smallint NOT NULL,
    spelling_id text NOT NULL DEFAULT '',
    PRIMARY KEY (league_id, season, team_id)
);

-- Raised in the transaction that changes a league, so that every instance sees which snapshots are stale.
CREATE TABLE league_revisions (
    league_id text PRIMARY KEY,
    revision integer NOT NULL
);

-- Content that has been stored, with its report, so that it need not be read again.
CREATE TABLE imported_content (
    fingerprint text PRIMARY KEY,
    imported_at timestamptz NOT NULL,
    report jsonb NOT NULL
);
