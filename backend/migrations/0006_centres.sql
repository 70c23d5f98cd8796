-- In byte order, everything that begins with the same text lies together.
ALTER TABLE name_endings ALTER COLUMN ending TYPE text COLLATE "C";--> statement-breakpoint
CREATE FUNCTION endings_of(whole text) RETURNS TABLE (ending text, start integer)
LANGUAGE sql IMMUTABLE AS $$
  SELECT substr(whole, place), place FROM generate_series(1, length(whole)) AS place
$$;--> statement-breakpoint
CREATE FUNCTION add_name_endings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO name_endings (ending, start, user_id)
    SELECT ending, start, user_id FROM added, endings_of(search_name)
    ORDER BY ending COLLATE "C", start, user_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION replace_name_endings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM name_endings kept USING endings_of(OLD.search_name) gone
    WHERE kept.ending = gone.ending AND kept.start = gone.start AND kept.user_id = OLD.user_id;
  IF TG_OP = 'UPDATE' THEN
    INSERT INTO name_endings (ending, start, user_id)
      SELECT ending, start, NEW.user_id FROM endings_of(NEW.search_name);
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER names_added AFTER INSERT ON profiles REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION add_name_endings();--> statement-breakpoint
CREATE TRIGGER name_changed AFTER UPDATE OF search_name ON profiles
  FOR EACH ROW WHEN (OLD.search_name <> NEW.search_name) EXECUTE FUNCTION replace_name_endings();--> statement-breakpoint
CREATE TRIGGER name_removed AFTER DELETE ON profiles
  FOR EACH ROW EXECUTE FUNCTION replace_name_endings();
