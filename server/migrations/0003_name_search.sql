-- lower() runs under ICU so that it folds every script, whatever the database's own locale is.
CREATE FUNCTION fold_text(source_text text) RETURNS text LANGUAGE sql STABLE
RETURN replace(lower(unaccent('unaccent', normalize(source_text, NFKC)) COLLATE "und-x-icu"), 'ς', 'σ');

CREATE FUNCTION split_search_words(source_text text) RETURNS text[] LANGUAGE sql STABLE
RETURN array_remove(regexp_split_to_array(fold_text(source_text) COLLATE "und-x-icu", '[\s-]+'), '');

-- Each folded word after a space, in code point order, such as ' emile lefevre'.
CREATE FUNCTION build_search_text(source_text text) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(string_agg(' ' || word, '' ORDER BY word COLLATE "C"), '')
    FROM unnest(split_search_words(source_text)) AS word
  );
END $$;

-- `search_text LIKE ALL (patterns)` holds when each word of the query starts a word of the text.
-- This function and the next run on each keystroke, and their loops start faster than a query would.
CREATE FUNCTION build_search_patterns(query text, OUT patterns text[]) LANGUAGE plpgsql STABLE AS $$
DECLARE
  word text;
BEGIN
  patterns := '{}';
  FOREACH word IN ARRAY split_search_words(query) LOOP
    patterns := patterns || ('% ' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%');
  END LOOP;
END $$;

-- The longest word is usually the most selective, so it bounds the index scan.
CREATE FUNCTION get_longest_search_word(query text) RETURNS text LANGUAGE plpgsql STABLE AS $$
DECLARE
  word text;
  longest_word text := '';
BEGIN
  FOREACH word IN ARRAY split_search_words(query) LOOP
    IF length(word) > length(longest_word) THEN
      longest_word := word;
    END IF;
  END LOOP;
  RETURN left(longest_word, 100);
END $$;

-- The folded words of each name. A prefix search is a range scan, which row security leaves indexed.
CREATE TABLE worker_name_words (
  tenant_id uuid NOT NULL,
  word text COLLATE "C" NOT NULL,
  worker_id uuid NOT NULL,
  -- Copies, so that a search is filtered and ordered before it reads a worker.
  full_name text COLLATE "und-x-icu" NOT NULL,
  -- Null when it is too long for an index entry.
  search_text text COLLATE "C",
  PRIMARY KEY (tenant_id, worker_id, word),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX worker_name_words_by_word ON worker_name_words (tenant_id, word, full_name, worker_id)
  INCLUDE (search_text);
CALL isolate_by_tenant('worker_name_words');

CREATE FUNCTION index_worker_name() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  folded_name CONSTANT text := build_search_text(NEW.full_name);
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM worker_name_words WHERE tenant_id = NEW.tenant_id AND worker_id = NEW.id;
  END IF;
  INSERT INTO worker_name_words (tenant_id, word, worker_id, full_name, search_text)
  -- Folding can lengthen a word beyond what an index entry holds.
  SELECT DISTINCT NEW.tenant_id, left(word, 100), NEW.id, NEW.full_name,
         CASE WHEN octet_length(folded_name) <= 400 THEN folded_name END
  FROM unnest(split_search_words(NEW.full_name)) AS word;
  RETURN NULL;
END $$;

CREATE TRIGGER index_name_on_insert AFTER INSERT ON workers
  FOR EACH ROW EXECUTE FUNCTION index_worker_name();
CREATE TRIGGER index_name_on_rename AFTER UPDATE OF first_name, last_name ON workers
  FOR EACH ROW WHEN (OLD.full_name <> NEW.full_name) EXECUTE FUNCTION index_worker_name();

-- Sets search_text from the column that the trigger's argument names.
CREATE FUNCTION set_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := build_search_text(to_jsonb(NEW) ->> TG_ARGV[0]);
  RETURN NEW;
END $$;

-- A tenant has few enough org units and positions to scan their folded names.
ALTER TABLE org_units ADD COLUMN search_text text COLLATE "C" NOT NULL DEFAULT '';
CREATE TRIGGER index_name BEFORE INSERT OR UPDATE OF name ON org_units
  FOR EACH ROW EXECUTE FUNCTION set_search_text('name');

ALTER TABLE positions ADD COLUMN search_text text COLLATE "C" NOT NULL DEFAULT '';
CREATE TRIGGER index_title BEFORE INSERT OR UPDATE OF title ON positions
  FOR EACH ROW EXECUTE FUNCTION set_search_text('title');
