-- The sessions that turned a favourite's bell on. It stays on until each of them has turned it off or ended.
CREATE TABLE bells (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    account_id uuid NOT NULL,
    match_id text NOT NULL,
    PRIMARY KEY (session_id, match_id),
    FOREIGN KEY (account_id, match_id) REFERENCES favourites ON DELETE CASCADE
);

CREATE INDEX bells_by_favourite ON bells (account_id, match_id);

-- Any session of the account may have turned on those that are on already.
INSERT INTO bells SELECT id, account_id, match_id FROM favourites JOIN sessions USING (account_id) WHERE notify;
