-- Up Migration

-- Tells every server process whose sections have changed. A change of records, keys, shares or files always updates
-- the section's row, and PostgreSQL delivers the notices only once that is committed.
CREATE FUNCTION notify_holders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('account_changes', NEW.owner_id::text);
  PERFORM pg_notify('account_changes', member_id::text) FROM shares WHERE section_id = NEW.id AND member_id IS NOT NULL;
  RETURN NULL;
END
$$;

CREATE TRIGGER notify_holders AFTER INSERT OR UPDATE ON sections FOR EACH ROW EXECUTE FUNCTION notify_holders();
