-- lower() runs under ICU so that it folds every script, whatever the database's own locale is.
CREATE FUNCTION fold_text(source_text text) RETURNS text LANGUAGE sql STABLE
RETURN replace(lower(unaccent('unaccent', normalize(source_text, NFKC)) COLLATE "und-x-icu"), 'ς', 'σ');

CREATE FUNCTION split_search_words(source_text text) RETURNS SETOF text LANGUAGE sql STABLE ROWS 2
BEGIN ATOMIC
  SELECT DISTINCT word FROM regexp_split_to_table(fold_text(source_text) COLLATE "und-x-icu", '[\s-]+') AS word
  WHERE word <> '';
END;

-- Each folded word after a space, in code point order, such as ' emile lefevre'.
CREATE FUNCTION build_search_text(source_text text) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT coalesce(string_agg(' ' || word, '' ORDER BY word COLLATE "C"), '') FROM split_search_words(source_text) AS word);
END $$;

-- `search_text LIKE ALL (patterns)` holds when each word of the query starts a word of the text.
CREATE FUNCTION build_search_patterns(query text) RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT '% ' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM split_search_words(query) AS word
  );
END $$;

-- The longest word is usually the most selective, so it bounds the index scan.
CREATE FUNCTION get_longest_search_word(query text) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce(
    (SELECT left(word, 100) FROM split_search_words(query) AS word ORDER BY length(word) DESC, word LIMIT 1), ''
  );
END $$;

-- The folded words of each name. A prefix search is a range scan, which row security leaves indexed.
CREATE TABLE worker_name_words (
  tenant_id uuid NOT NULL,
  word text COLLATE "C" NOT NULL,
  worker_id uuid NOT NULL,
  -- Copies, so that a search is filtered and ordered before it reads a worker.
  full_name text COLLATE "und-x-icu" NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  PRIMARY KEY (tenant_id, worker_id, word),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX worker_name_words_by_word ON worker_name_words (tenant_id, word, full_name, worker_id);
CALL isolate_by_tenant('worker_name_words');

CREATE FUNCTION index_worker_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM worker_name_words WHERE tenant_id = NEW.tenant_id AND worker_id = NEW.id;
  END IF;
  INSERT INTO worker_name_words (tenant_id, word, worker_id, full_name, search_text)
  -- Folding can lengthen a word beyond what an index entry holds.
  SELECT DISTINCT NEW.tenant_id, left(word, 100), NEW.id, NEW.full_name, (SELECT build_search_text(NEW.full_name))
  FROM split_search_words(NEW.full_name) AS word;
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
