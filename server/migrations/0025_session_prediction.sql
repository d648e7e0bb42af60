-- Aborts the transaction, so that none of the statements that were sent behind the session lookup runs.
CREATE FUNCTION raise_outdated_session() RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The session has changed since its previous request. The server retries.' USING ERRCODE = 'OR001';
END $$;
