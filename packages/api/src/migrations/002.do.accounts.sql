CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL
);

-- Only the SHA-256 of a token is kept, so a copy of the database signs nobody in.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    push_token text NOT NULL
);

CREATE TABLE favourites (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    match_id text NOT NULL,
    notify boolean NOT NULL,
    starred_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, match_id)
);

CREATE INDEX followers_by_match ON favourites (match_id) WHERE notify;

-- One row for each device, kept until that device says that it has the event.
CREATE TABLE match_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    account_id uuid NOT NULL,
    match_id text NOT NULL,
    kind text NOT NULL,
    queued_at timestamptz NOT NULL,
    UNIQUE (session_id, match_id, kind),
    FOREIGN KEY (account_id, match_id) REFERENCES favourites ON DELETE CASCADE
);

CREATE INDEX match_events_by_favourite ON match_events (account_id, match_id);
