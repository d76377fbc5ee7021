-- Up Migration

ALTER TABLE shares ADD has_left boolean NOT NULL DEFAULT false;
-- Not unique: nobody's share may stand in the way of one that another owner replays.
CREATE INDEX shares_by_claim ON shares (claim_id);
CREATE INDEX shares_by_expiry ON shares (expires_at) WHERE invite_box IS NOT NULL;
