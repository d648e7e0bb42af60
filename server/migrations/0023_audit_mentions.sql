-- The ids among an audit entry's values, such as its `managerId` before and after.
CREATE FUNCTION list_audited_ids(before jsonb, after jsonb) RETURNS jsonb LANGUAGE sql IMMUTABLE
RETURN jsonb_path_query_array(
  '[]' || coalesce(before, '{}') || coalesce(after, '{}'), '$[*].keyvalue() ? (@.key like_regex "Id$").value');

CREATE INDEX audit_entries_by_mention ON audit_entries USING gin (list_audited_ids(before, after) jsonb_path_ops)
  WITH (fastupdate = off);

-- Row security would not use a GIN index, so this function runs as the owner and filters by tenant itself.
CREATE FUNCTION find_audit_entries_mentioning(mentioned_id uuid) RETURNS bigint[]
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = pg_catalog
RETURN ARRAY(
  SELECT id FROM (
    SELECT tenant_id, id FROM audit_entries WHERE list_audited_ids(before, after) @> jsonb_build_array(mentioned_id) OFFSET 0
  ) entry
  WHERE tenant_id = get_current_tenant_id());
