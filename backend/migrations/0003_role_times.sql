-- Up Migration

-- A revision is the time of a share's last change of role, in milliseconds.
ALTER TABLE shares ALTER revision TYPE bigint;
