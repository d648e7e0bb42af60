-- Finds the workers who have a grant in a year, without the grants of the other years.
DROP INDEX time_off_grants_by_type;
CREATE INDEX time_off_grants_by_type ON time_off_grants (tenant_id, type_id, year, worker_id);
