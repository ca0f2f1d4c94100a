-- The rows that version 1.1 stored from the files beside this one, five feed calls and one account. All of it is invented.

INSERT INTO schemaversion VALUES
    (0, NULL, NULL, NULL),
    (1, 'football', '5a49150abec41e71d38c6931e2aba786', '2027-01-10T05:28:11.446+00:00'),
    (2, 'accounts', '7d1b72545c3f9cd3ae15ad768339b973', '2027-01-10T05:28:11.518+00:00'),
    (3, 'snapshots', '85067012fd9206648da436e1945bab65', '2027-01-10T05:28:11.538+00:00'),
    (4, 'sample', '7f8e4cb54e63e96fe199b91e1b36589d', '2027-01-10T05:28:11.545+00:00'),
    (5, 'folded', '710d4e4867a214debf38fbd724373540', '2027-01-10T05:28:11.556+00:00'),
    (6, 'bells', 'a4bd3166b2d4f49bd7234f4627079c9d', '2027-01-10T05:28:11.563+00:00'),
    (7, 'match-ids', 'a6eb738c9514bca48572fd7e9ce5eb3f', '2027-01-10T05:28:11.568+00:00');

INSERT INTO teams VALUES
    ('n1eAGdSfeB', 'Olmo CF', 'ES'),
    ('mc5fMGNkej', 'Pino CF', 'ES'),
    ('4ntn8ZM9BN', 'Alder', 'GB-ENG'),
    ('GnCDYIBQmh', 'Birch Utd', 'GB-ENG'),
    ('uqeDLdXPSb', 'Cedar', 'GB-ENG'),
    ('fof6zDV1e9', 'The Plums', 'GB-ENG');

INSERT INTO spellings VALUES
    ('mc5fMGNkej', 'ES', 2, 'Pino CF', NULL, 'mc5fMGNkej', '[{"season": "2025/26", "source": "feed", "regular": true, "leagueId": "es.1"}]', '[]', '[]'),
    ('E-v9JYKqqu', 'ES', 3, 'Los Verdes', NULL, 'n1eAGdSfeB', '[{"season": "2025/26", "source": "feed", "regular": true, "leagueId": "es.1"}]', '["KTlLGxOrqT"]', '[]'),
    ('KTlLGxOrqT', 'ES', 4, 'Los Altos', NULL, 'mc5fMGNkej', '[{"season": "2025/26", "source": "feed", "regular": true, "leagueId": "es.1"}]', '[]', '[]'),
    ('fof6zDV1e9', 'GB-ENG', 4, 'The Plums', NULL, 'fof6zDV1e9', '[{"season": "2025/26", "source": "football-data", "regular": true, "leagueId": "eng.1"}]', '["4ntn8ZM9BN"]', '[]'),
    ('n1eAGdSfeB', 'ES', 1, 'Olmo CF', NULL, 'n1eAGdSfeB', '[{"season": "2025/26", "source": "feed", "regular": true, "leagueId": "es.1"}, {"season": "2025/26", "source": "openfootball", "regular": false, "leagueId": "uefa.cl"}]', '["mc5fMGNkej"]', '[]'),
    ('Wgq4xsI_xC', 'GB-ENG', 5, 'Alder Town FC', NULL, '4ntn8ZM9BN', '[{"season": "2025/26", "source": "openfootball", "regular": false, "leagueId": "uefa.cl"}, {"season": "2025/26", "source": "openfootball", "regular": true, "leagueId": "eng.1"}]', '["n1eAGdSfeB", "M1TKVrTjYg", "tqK_2A4i8F"]', '[]'),
    ('M1TKVrTjYg', 'GB-ENG', 6, 'Birch United FC', NULL, 'GnCDYIBQmh', '[{"season": "2025/26", "source": "openfootball", "regular": true, "leagueId": "eng.1"}]', '["tqK_2A4i8F", "czFCjfx9nu"]', '["GnCDYIBQmh"]'),
    ('tqK_2A4i8F', 'GB-ENG', 7, 'Cedar Rovers FC', NULL, 'uqeDLdXPSb', '[{"season": "2025/26", "source": "openfootball", "regular": true, "leagueId": "eng.1"}]', '["czFCjfx9nu"]', '["uqeDLdXPSb"]'),
    ('czFCjfx9nu', 'GB-ENG', 8, 'Damson Athletic FC', NULL, 'fof6zDV1e9', '[{"season": "2025/26", "source": "openfootball", "regular": true, "leagueId": "eng.1"}]', '["Wgq4xsI_xC"]', '["fof6zDV1e9"]'),
    ('1P-R3X05s1', 'GB-ENG', 9, 'Damson', NULL, 'fof6zDV1e9', '[{"season": "2025/26", "source": "feed", "regular": true, "leagueId": "eng.1"}]', '[]', '[]'),
    ('uqeDLdXPSb', 'GB-ENG', 3, 'Cedar', NULL, 'uqeDLdXPSb', '[{"season": "2025/26", "source": "football-data", "regular": true, "leagueId": "eng.1"}, {"season": "2025/26", "source": "csv", "regular": false, "leagueId": "eng.1"}, {"season": "2025/26", "source": "feed", "regular": true, "leagueId": "eng.1"}]', '["fof6zDV1e9"]', '[]'),
    ('4ntn8ZM9BN', 'GB-ENG', 1, 'Alder', NULL, '4ntn8ZM9BN', '[{"season": "2025/26", "source": "football-data", "regular": true, "leagueId": "eng.1"}, {"season": "2025/26", "source": "csv", "regular": false, "leagueId": "eng.1"}, {"season": "2025/26", "source": "feed", "regular": true, "leagueId": "eng.1"}]', '["GnCDYIBQmh", "uqeDLdXPSb"]', '["Wgq4xsI_xC"]'),
    ('GnCDYIBQmh', 'GB-ENG', 2, 'Birch Utd', NULL, 'GnCDYIBQmh', '[{"season": "2025/26", "source": "football-data", "regular": true, "leagueId": "eng.1"}, {"season": "2025/26", "source": "csv", "regular": false, "leagueId": "eng.1"}, {"season": "2025/26", "source": "feed", "regular": true, "leagueId": "eng.1"}]', '["uqeDLdXPSb", "1P-R3X05s1"]', '["M1TKVrTjYg"]');

INSERT INTO club_aliases VALUES
    ('GB-ENG', 'damson athletic fc', 'csv', 'damson athletic fc'),
    ('GB-ENG', 'the plums', 'csv', 'damson athletic fc'),
    ('GB-ENG', 'damson', 'csv', 'damson athletic fc'),
    ('ES', 'olmo cf', 'csv', 'olmo cf'),
    ('ES', 'los verdes', 'csv', 'olmo cf'),
    ('ES', 'pino cf', 'csv', 'pino cf'),
    ('ES', 'los altos', 'csv', 'pino cf');

INSERT INTO matches VALUES
    ('P4umIjE646', 'es.1', '2025/26', NULL, false, '2026-03-15T15:00:00+00:00', true, 'n1eAGdSfeB', 'mc5fMGNkej', 'scheduled', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'n1eAGdSfeB', 'mc5fMGNkej', 'feed', NULL, NULL),
    ('X4mvJ73dO5', 'eng.1', '2025/26', NULL, false, '2026-02-07T15:00:00+00:00', true, 'uqeDLdXPSb', 'fof6zDV1e9', 'finished', NULL, 0, 0, 0, 0, 4, 4, 0, 3, 0, 1, 'B Flag', 'uqeDLdXPSb', 'fof6zDV1e9', 'football-data', NULL, NULL),
    ('MJBGkArdNq', 'uefa.cl', '2025/26', NULL, true, '2026-02-17T20:00:00+00:00', true, '4ntn8ZM9BN', 'n1eAGdSfeB', 'finished', NULL, 3, 2, 1, 2, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'Wgq4xsI_xC', 'n1eAGdSfeB', 'openfootball', NULL, NULL),
    ('qsG8RM87TI', 'eng.1', '2025/26', NULL, false, '2026-03-21T15:00:00+00:00', true, 'fof6zDV1e9', 'uqeDLdXPSb', 'scheduled', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'czFCjfx9nu', 'tqK_2A4i8F', 'openfootball', NULL, NULL),
    ('IgjsCXeyq_', 'eng.1', '2025/26', NULL, false, '2026-02-07T15:00:00+00:00', true, '4ntn8ZM9BN', 'GnCDYIBQmh', 'finished', NULL, 2, 1, 1, 0, 7, 3, 1, 2, 0, 0, 'A Whistle', '4ntn8ZM9BN', 'GnCDYIBQmh', 'football-data', '{"half-time score": "openfootball"}', NULL),
    ('k2A7qwsf_D', 'eng.1', '2025/26', NULL, false, '2026-02-14T15:00:00+00:00', true, 'GnCDYIBQmh', 'uqeDLdXPSb', 'finished', NULL, 1, 3, 1, 1, 5, 6, 2, 2, 0, 0, 'A Whistle', 'GnCDYIBQmh', 'uqeDLdXPSb', 'football-data', '{"half-time score": "openfootball"}', NULL),
    ('OK8MIz8MQm', 'eng.1', '2025/26', NULL, false, '2026-02-14T15:00:00+00:00', true, 'fof6zDV1e9', '4ntn8ZM9BN', 'finished', NULL, 1, 1, 0, 1, 0, 9, 1, 0, 0, 0, 'B Flag', 'fof6zDV1e9', '4ntn8ZM9BN', 'football-data', '{"half-time score": "openfootball"}', NULL),
    ('Hd3puS3NMS', 'eng.1', '2025/26', NULL, false, '2026-02-28T15:00:00+00:00', true, 'GnCDYIBQmh', 'fof6zDV1e9', 'finished', NULL, 2, 2, NULL, NULL, 1, 2, NULL, NULL, NULL, NULL, NULL, 'M1TKVrTjYg', 'czFCjfx9nu', 'feed', NULL, NULL),
    ('tCrCBWPP0K', 'eng.1', '2025/26', NULL, false, '2026-02-28T15:00:00+00:00', true, '4ntn8ZM9BN', 'uqeDLdXPSb', 'finished', NULL, 5, 0, 2, 0, 8, 2, 0, 1, 0, 0, 'A Whistle', '4ntn8ZM9BN', 'uqeDLdXPSb', 'football-data', '{"score": "feed", "kick-off": "feed", "half-time score": "openfootball"}', '["football-data: score 4-0"]'),
    ('BqUjTmmOe0', 'eng.1', '2025/26', NULL, false, '2026-03-14T11:30:00+00:00', true, 'GnCDYIBQmh', '4ntn8ZM9BN', 'live', 30, 1, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'M1TKVrTjYg', 'Wgq4xsI_xC', 'feed', NULL, NULL);

INSERT INTO folded_matches VALUES
    ('8KKVVUZfIM', 'P4umIjE646');

INSERT INTO players VALUES
    ('eng.1', '2025/26', '4ntn8ZM9BN', 'First Player', 4, 1, 0, '4ntn8ZM9BN'),
    ('eng.1', '2025/26', 'uqeDLdXPSb', 'Second Player', 2, NULL, 1, 'uqeDLdXPSb');

INSERT INTO deductions VALUES
    ('eng.1', '2025/26', 'GnCDYIBQmh', -3, 'GnCDYIBQmh');

INSERT INTO league_revisions VALUES
    ('es.1', 3),
    ('uefa.cl', 1),
    ('eng.1', 7);

INSERT INTO accounts VALUES
    ('0b5bde33-8204-4bd3-bae9-8de67d2524d8', 'fan@example.com', '$2b$11$VlHuNxCUnT4BRaAyl240jOJ6hMPHprLu235d52YJsnwio3qLkvAh2');

INSERT INTO sessions VALUES
    ('cdacad4a-e428-47f4-a96b-4dd706b5c195', '0b5bde33-8204-4bd3-bae9-8de67d2524d8', 'affe1e4864bf3ca524c2462c2fa83412af1f90890f49b4988f174235cb70f9be', '2026-06-12T12:00:02+00:00');

INSERT INTO devices VALUES
    ('cdacad4a-e428-47f4-a96b-4dd706b5c195', 'push-token');

INSERT INTO favourites VALUES
    ('0b5bde33-8204-4bd3-bae9-8de67d2524d8', 'BqUjTmmOe0', true, '2026-03-14T12:00:02.083+00:00'),
    ('0b5bde33-8204-4bd3-bae9-8de67d2524d8', '8KKVVUZfIM', true, '2026-03-14T12:00:02.104+00:00');

INSERT INTO bells VALUES
    ('cdacad4a-e428-47f4-a96b-4dd706b5c195', '0b5bde33-8204-4bd3-bae9-8de67d2524d8', 'BqUjTmmOe0'),
    ('cdacad4a-e428-47f4-a96b-4dd706b5c195', '0b5bde33-8204-4bd3-bae9-8de67d2524d8', '8KKVVUZfIM');
