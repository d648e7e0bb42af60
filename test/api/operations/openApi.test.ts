import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { endpoints } from '@/server/registry';
import { setUpServer } from '@/test/support/apiFixture';

const server = setUpServer();

const fetchDocument = () => server.anonymous.get('/openapi.json');

test('a third-party validator accepts the OpenAPI document', async () => {
  expect(await new Validator().validate(await fetchDocument())).toEqual({ valid: true });
});

test('every route is an operation with an id of its own', async () => {
  const operations = Object.values((await fetchDocument()).paths).flatMap(Object.values);
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(endpoints.length);
});

test('an operation carries the parameters, bounds and status of its declaration', async () => {
  const operation = (await fetchDocument()).paths['/workers/{id}/notes'].post;
  expect(operation.parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
  expect(operation.requestBody.content['application/json'].schema).toMatchObject({
    required: ['body'],
    properties: { body: { type: 'string', minLength: 1, maxLength: 4000 } },
  });
  expect(Object.keys(operation.responses)).toEqual(['201', 'default']);
});
