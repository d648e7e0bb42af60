import { createMigratedDatabase } from './database';

export default async function createTemplateDatabase(project) {
  const template = await createMigratedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
