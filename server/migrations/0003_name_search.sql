-- lower() runs under ICU so that it folds every script, whatever the database's own locale is.
CREATE FUNCTION split_search_words(source_text text) RETURNS SETOF text LANGUAGE sql STABLE ROWS 2
BEGIN ATOMIC
  SELECT DISTINCT word
  FROM regexp_split_to_table(
    replace(lower(unaccent('unaccent', normalize(source_text, NFKC)) COLLATE "und-x-icu"), 'ς', 'σ'),
    '[\s-]+'
  ) AS word
  WHERE word <> '';
END;

-- The folded words of each name. A prefix search is a range scan, which row security leaves indexed.
CREATE TABLE worker_name_words (
  tenant_id uuid NOT NULL,
  word text COLLATE "C" NOT NULL,
  worker_id uuid NOT NULL,
  PRIMARY KEY (tenant_id, word, worker_id),
  FOREIGN KEY (tenant_id, worker_id) REFERENCES workers ON DELETE CASCADE
);
CREATE INDEX worker_name_words_by_worker ON worker_name_words (tenant_id, worker_id, word);
CALL isolate_by_tenant('worker_name_words');

CREATE FUNCTION index_worker_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM worker_name_words WHERE tenant_id = NEW.tenant_id AND worker_id = NEW.id;
  END IF;
  INSERT INTO worker_name_words (tenant_id, word, worker_id)
  SELECT NEW.tenant_id, word, NEW.id FROM split_search_words(NEW.full_name) AS word;
  RETURN NULL;
END $$;

CREATE TRIGGER index_name_on_insert AFTER INSERT ON workers
  FOR EACH ROW EXECUTE FUNCTION index_worker_name();
CREATE TRIGGER index_name_on_rename AFTER UPDATE OF first_name, last_name ON workers
  FOR EACH ROW WHEN (OLD.full_name <> NEW.full_name) EXECUTE FUNCTION index_worker_name();
