-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  token_hash bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  erased_at timestamptz
);

-- A profile is the sections that share a profile_id. A deleted section stays, without its keys, as a tombstone.
CREATE TABLE sections (
  id uuid PRIMARY KEY,
  profile_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES accounts,
  zone_name uuid NOT NULL,
  key_id uuid,
  ring_box jsonb,
  access_mark uuid NOT NULL DEFAULT gen_random_uuid(),
  blob_mark uuid,
  -- The place and cursor of the newest change.
  seq integer NOT NULL DEFAULT 0,
  cursor text,
  stored_bytes bigint NOT NULL DEFAULT 0,
  deleted_at timestamptz
) WITH (fillfactor = 80);
CREATE INDEX sections_by_owner ON sections (owner_id, profile_id);

CREATE TABLE shares (
  section_id uuid NOT NULL REFERENCES sections,
  id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('editor', 'viewer')),
  status text NOT NULL CHECK (status IN ('invited', 'accepted', 'removed')),
  -- The time of the last change of role, in milliseconds.
  revision bigint NOT NULL,
  key_id uuid NOT NULL,
  claim_id uuid NOT NULL,
  expires_at bigint NOT NULL,
  -- No foreign key: an owner replays shares onto an emptied server before their members are back.
  member_id uuid,
  owner_box jsonb,
  ring_box jsonb,
  invite_box jsonb,
  member_box jsonb,
  has_left boolean NOT NULL DEFAULT false,
  PRIMARY KEY (section_id, id)
);
CREATE INDEX shares_by_member ON shares (member_id) WHERE member_id IS NOT NULL;
-- Not unique: nobody's share may stand in the way of one that another owner replays.
CREATE INDEX shares_by_claim ON shares (claim_id);
CREATE INDEX shares_by_expiry ON shares (expires_at) WHERE invite_box IS NOT NULL;

-- The current version of each record. Rows here and in writes change only under their section's row lock, which
-- proves that the section exists; a foreign key would check that again for each row of a batch.
CREATE TABLE records (
  section_id uuid NOT NULL,
  id uuid NOT NULL,
  parent_id uuid,
  write_id uuid NOT NULL,
  mark uuid NOT NULL,
  seq integer NOT NULL CHECK (seq > 0),
  -- Characters of ciphertext.
  size integer NOT NULL,
  kind text NOT NULL,
  -- The version as readers get it, in JSON, so that a page is sent without being parsed.
  body text NOT NULL,
  PRIMARY KEY (id, section_id)
);
-- Ciphertext does not compress.
ALTER TABLE records ALTER body SET STORAGE EXTERNAL;
-- The planner takes a section that its statistics have not seen for one row, and would read it whole for each lookup
-- by id or parent. So only this index starts with the section, and only a statement that says `seq > 0` can use it.
CREATE INDEX records_in_order ON records (section_id, seq) WHERE seq > 0;
CREATE INDEX records_by_parent ON records (parent_id, section_id) WHERE parent_id IS NOT NULL AND kind <> 'deleted';

-- Every write id that a section has seen. seq is null for one that readers never got as a current version.
CREATE TABLE writes (
  section_id uuid NOT NULL,
  id uuid NOT NULL,
  mark uuid NOT NULL,
  seq integer,
  PRIMARY KEY (section_id, id, mark)
);

CREATE TABLE blobs (
  section_id uuid NOT NULL REFERENCES sections,
  id uuid NOT NULL,
  record_id uuid NOT NULL,
  -- New for each upload, so that two uploads of one blob never touch the same file.
  file_id uuid NOT NULL,
  size integer NOT NULL,
  PRIMARY KEY (section_id, id)
);
CREATE INDEX blobs_by_record ON blobs (record_id);

-- Files for the sweep to remove: those of deleted blobs, and those of uploads that have not finished.
CREATE TABLE loose_files (
  file_id uuid PRIMARY KEY,
  section_id uuid NOT NULL,
  remove_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX loose_files_by_time ON loose_files (remove_at);
