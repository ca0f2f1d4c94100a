-- The latest snapshot built of each league. It is only a cache: any row can be deleted at any time.
CREATE TABLE snapshots (
    league_id text PRIMARY KEY,
    revision integer NOT NULL,
    recipe text NOT NULL,
    -- Milliseconds since 1970, or infinite.
    stands_from double precision NOT NULL,
    stands_until double precision NOT NULL,
    season text NOT NULL,
    version text NOT NULL,
    gzipped bytea NOT NULL
);

ALTER TABLE snapshots ALTER COLUMN gzipped SET STORAGE EXTERNAL;
