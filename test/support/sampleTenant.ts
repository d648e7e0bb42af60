import { z } from 'zod';
import { TODAY } from './apiFixture';
import type { TestServer } from './server';
import { createTestTeam } from './tenant';

export const formatRoute = ({ method, path }) => `${method} ${path}`;

/** A test team that also serves as the `SampleTenant` of dev/samples. */
export async function createSampleTenant(server: TestServer) {
  const team = await createTestTeam(server);
  const { orgUnitId } = await team.manager.get('/me');
  const { id: typeId } = await team.admin.post('/time-off/types', { name: 'Vacation' });
  const { services, apiUrl } = server;
  return {
    ...team,
    services,
    apiUrl,
    tenantId: team.id,
    tenantCode: team.code,
    today: TODAY,
    orgUnitId,
    typeId,
  };
}

function listNestedFields(schema, path: string) {
  const variants = schema.anyOf ?? [schema];
  const children = variants.flatMap(({ properties = {}, items }) =>
    Object.entries(items ? [items] : properties),
  );
  return [
    { path, ...variants[0] },
    ...children.flatMap(([key, child]) => listNestedFields(child, `${path}.${key}`)),
  ];
}

/** Returns the JSON Schema of every declared input of `route`, each with a `path` such as `body.grants.0.year`. */
export function listInputFields(route) {
  return ['params', 'query', 'body']
    .filter((part) => route[part])
    .flatMap((part) => listNestedFields(z.toJSONSchema(route[part], { io: 'input' }), part))
    .filter(({ path }) => path !== 'params' && path !== 'query');
}
