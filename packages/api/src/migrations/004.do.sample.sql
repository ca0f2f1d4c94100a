-- How far each league of the sample world has been stored, in milliseconds since 1970. Empty in a database of real data.
CREATE TABLE sample_progress (
    league_id text PRIMARY KEY,
    stored_until double precision NOT NULL
);
