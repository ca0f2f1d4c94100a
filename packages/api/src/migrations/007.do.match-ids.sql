-- A join with the view read every match. This is two lookups by key.
DROP VIEW followable_matches;

-- The id under which a match is stored now, given any that it has had.
CREATE FUNCTION current_match_id(known_id text) RETURNS text LANGUAGE sql STABLE AS $$
    SELECT coalesce((SELECT id FROM matches WHERE id = known_id), (SELECT match_id FROM folded_matches WHERE id = known_id))
$$;
