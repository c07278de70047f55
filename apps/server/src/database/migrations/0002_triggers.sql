CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_transfers is append-only: % is not allowed', TG_OP;
END;
$$;--> statement-breakpoint
CREATE TRIGGER ledger_transfers_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_transfers
  FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
--> statement-breakpoint

CREATE FUNCTION index_venue_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_entries WHERE venue_id = NEW.id AND source <> 'event';
  INSERT INTO search_entries (venue_id, source, content)
    SELECT NEW.id, 'tag', unnest(NEW.tags)
    UNION ALL VALUES
      (NEW.id, 'name', NEW.name),
      (NEW.id, 'description', NEW.description),
      (NEW.id, 'category', NEW.category),
      (NEW.id, 'area', NEW.neighborhood),
      (NEW.id, 'area', NEW.city);
  RETURN NULL;
END;
$$;--> statement-breakpoint
CREATE TRIGGER venues_index_text
  AFTER INSERT OR UPDATE OF name, tags, description, category, neighborhood, city ON venues
  FOR EACH ROW EXECUTE FUNCTION index_venue_text();--> statement-breakpoint

CREATE FUNCTION index_event_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM search_entries WHERE event_id = NEW.id;
  INSERT INTO search_entries (venue_id, source, content, event_id, starts_at, ends_at)
    SELECT NEW.venue_id, 'event', content, NEW.id, NEW.starts_at, NEW.ends_at
    FROM unnest(ARRAY[NEW.genre, NEW.title]) AS content
    WHERE NEW.status = 'scheduled';
  RETURN NULL;
END;
$$;--> statement-breakpoint
CREATE TRIGGER events_index_text
  AFTER INSERT OR UPDATE OF title, genre, starts_at, ends_at, status ON events
  FOR EACH ROW EXECUTE FUNCTION index_event_text();--> statement-breakpoint

-- Words are inserted in order, so that concurrent statements cannot deadlock.
CREATE FUNCTION collect_search_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_words (word)
    SELECT DISTINCT word
    FROM new_entries, string_to_table(normalize_search_text(content), ' ') AS word
    WHERE length(word) BETWEEN 4 AND 30
    ORDER BY word
    ON CONFLICT DO NOTHING;
  RETURN NULL;
END;
$$;--> statement-breakpoint
CREATE TRIGGER search_entries_collect_words
  AFTER INSERT ON search_entries REFERENCING NEW TABLE AS new_entries
  FOR EACH STATEMENT EXECUTE FUNCTION collect_search_words();--> statement-breakpoint
-- Checked at COMMIT, when the purchase already holds the ticket type's row lock. Checked at INSERT,
-- every waiting buyer would add a shared lock to that contended row.
ALTER TABLE tickets ALTER CONSTRAINT tickets_ticket_type_id_ticket_types_id_fk
  DEFERRABLE INITIALLY DEFERRED;
