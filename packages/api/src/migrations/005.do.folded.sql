-- Two stored matches can turn out to be one. Phones may hold either id, so the one that was dropped leads to the other.
CREATE TABLE folded_matches (
    id text PRIMARY KEY,
    match_id text NOT NULL
);

CREATE INDEX folded_matches_by_match ON folded_matches (match_id);

-- Each match under every id that it has had, for whatever follows a match by its id.
CREATE VIEW followable_matches AS
SELECT id, kickoff, time_known, home_team_id, away_team_id, status, minute, home_goals, away_goals FROM matches
UNION ALL
SELECT folded.id, kickoff, time_known, home_team_id, away_team_id, status, minute, home_goals, away_goals
FROM folded_matches AS folded JOIN matches ON matches.id = folded.match_id
WHERE NOT EXISTS (SELECT FROM matches WHERE id = folded.id);
