-- Up Migration

-- A blob that was stored before this has no checksum until its file is first checked.
ALTER TABLE blobs
  ADD checksum text,
  ADD damaged boolean NOT NULL DEFAULT false,
  ADD checked_at timestamptz NOT NULL DEFAULT 'epoch';
CREATE INDEX blobs_by_check ON blobs (checked_at);

-- An estimate of what the section's write ids and tombstones take. Those from before this are not counted.
ALTER TABLE sections ADD history_bytes bigint NOT NULL DEFAULT 0;
