-- The size of each team, so that a ring costs the same with 100,000 workers below it as with ten. It counts
-- the workers who have an org unit and no exit date, which keeps it independent of the date.
CREATE TABLE team_counts (
  tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
  -- The last segment of the manager's path, which no move changes. It is empty for the tenant itself.
  path_segment text COLLATE "C" NOT NULL,
  report_count integer NOT NULL,
  team_size integer NOT NULL,
  PRIMARY KEY (tenant_id, path_segment)
);
CALL isolate_by_tenant('team_counts');

-- Finds the rest of a team: the workers whose exit date is still to come.
CREATE INDEX workers_with_exit ON workers (tenant_id, path, exit_date)
  WHERE exit_date IS NOT NULL AND org_unit_id IS NOT NULL;

CREATE TYPE team_change AS (tenant_id uuid, path text, delta integer);

CREATE FUNCTION update_team_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changes team_change[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    changes := ARRAY(
      SELECT (tenant_id, path, 1)::team_change FROM new_workers WHERE org_unit_id IS NOT NULL AND exit_date IS NULL);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    changes := changes || ARRAY(
      SELECT (tenant_id, path, -1)::team_change FROM old_workers WHERE org_unit_id IS NOT NULL AND exit_date IS NULL);
  END IF;

  INSERT INTO team_counts AS team (tenant_id, path_segment, report_count, team_size)
  SELECT * FROM (
    SELECT tenant_id, manager.segment, sum(delta * (manager.depth = cardinality(segments))::integer) AS report_delta,
           sum(delta) AS size_delta
    -- The path '1.4f.a3.' lies below the segments '', '1' and '4f'.
    FROM unnest(changes), trim_array(string_to_array('.' || path, '.'), 2) AS segments,
         unnest(segments) WITH ORDINALITY AS manager (segment, depth)
    GROUP BY tenant_id, manager.segment
  ) change
  -- The deletion of a tenant cascades to its workers.
  WHERE (report_delta, size_delta) <> (0, 0) AND EXISTS (SELECT FROM tenants WHERE id = change.tenant_id)
  ON CONFLICT (tenant_id, path_segment) DO UPDATE
    SET report_count = team.report_count + excluded.report_count, team_size = team.team_size + excluded.team_size;
  RETURN NULL;
END $$;

CREATE TRIGGER count_teams_on_insert AFTER INSERT ON workers
  REFERENCING NEW TABLE new_workers EXECUTE FUNCTION update_team_counts();
CREATE TRIGGER count_teams_on_update AFTER UPDATE ON workers
  REFERENCING NEW TABLE new_workers OLD TABLE old_workers EXECUTE FUNCTION update_team_counts();
CREATE TRIGGER count_teams_on_delete AFTER DELETE ON workers
  REFERENCING OLD TABLE old_workers EXECUTE FUNCTION update_team_counts();
