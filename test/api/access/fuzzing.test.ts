// Each case is a valid sample request with one declared field replaced. TEST_SEED picks other values, and
// FUZZ_VALUES_PER_FIELD=1000 sends all of them.
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { beforeAll, expect, test } from 'vitest';
import { prepareRequest, samples } from '@/dev/samples';
import { sendRouteRequest } from '@/dev/samples/client';
import { setUpServer } from '@/test/support/apiFixture';
import { createSampleTenant, formatRoute, listInputFields } from '@/test/support/sampleTenant';

const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES_PER_FIELD ?? 3);

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const WRONG_TYPES = [null, true, 7, 'text', '', [], [null], {}];
const EDGE_STRINGS = [
  'a\0b',
  '\uD800',
  ' ',
  '-',
  '\u0301',
  "'; --",
  '%_\\',
  '\u{10FFFF}',
  '\uFDFA'.repeat(200),
  'x'.repeat(5000),
  '__proto__',
];
const PERIODS = ['0000', '0000-01', '0000-Q1', '1900-01', '2999', '9999-12'];
const DATES = [
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '2027-02-30T00:00:00.000Z',
];
const EDGE_NUMBERS = [
  0,
  -1,
  0.01,
  1e-7,
  1900,
  2999,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  999_999_999_999,
  2 ** 53 - 1,
  1e21,
  1e308,
];

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
/** A valid key for each sort order in the API, so that a forged cursor differs from one in a single part. */
const SORT_KEYS = [
  [TIMESTAMP, UNKNOWN_ID],
  ['2027-01-01', UNKNOWN_ID],
  [TIMESTAMP, '2027-01-01', UNKNOWN_ID],
  ['1', UNKNOWN_ID, 1],
  ['name', UNKNOWN_ID, '2027-01-01'],
  ['name', UNKNOWN_ID, '2027'],
  ['name', UNKNOWN_ID, 2027, 'name'],
  [1, 'name'],
  [1],
];

const server = setUpServer();
let tenant;

beforeAll(async () => {
  tenant = await createSampleTenant(server);
});

function listEdgeValues({ type, format, enum: options = [] }, { subject }) {
  if (format === 'uuid') return [UNKNOWN_ID, subject.id, tenant.admin.id, tenant.orgUnitId];
  if (format === 'date') return DATES;
  if (type === 'number' || type === 'integer') return EDGE_NUMBERS;
  if (type === 'boolean') return [true, false];
  return options.length > 0 ? options : [...EDGE_STRINGS, ...PERIODS];
}

let drawCount = 0;

function drawValues(values, count: number) {
  const length = Math.min(count, values.length);
  const seed = fc.readConfigureGlobal().seed + drawCount++;
  return fc.sample(fc.shuffledSubarray(values, { minLength: length, maxLength: length }), {
    seed,
    numRuns: 1,
  })[0];
}

const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

test.each(
  samples
    .filter(({ route }) => listInputFields(route).length > 0)
    .map((sample) => [formatRoute(sample.route), sample]),
)('%s never answers a mutated request with a server error', async (_routeName, sample) => {
  const { route } = sample;
  const failures = [];
  let request = await prepareRequest(tenant, sample);
  for (const field of listInputFields(route)) {
    // A path cannot encode a lone surrogate, and a shared record's id would let a write remove it.
    const edgeValues = field.path.startsWith('params')
      ? [UNKNOWN_ID, 'a\0b', ...(field.enum ?? [])]
      : listEdgeValues(field, request);
    const values = [
      ...drawValues(WRONG_TYPES, Math.ceil(VALUES_PER_FIELD / 3)),
      ...drawValues(edgeValues, VALUES_PER_FIELD),
    ];
    for (const value of values) {
      const input = set(cloneDeep(request.input), field.path, value);
      const { status } = await sendRouteRequest(server.apiUrl, request.caller, route, input);
      if (status >= 500) failures.push({ path: field.path, value, status });
      if (route.method !== 'GET' && status < 300) request = await prepareRequest(tenant, sample);
    }
  }
  expect(failures).toEqual([]);
});

async function findAcceptedSortKey(requestPage) {
  for (const sortKey of SORT_KEYS) {
    if ((await requestPage(encodeCursor(sortKey))).status === 200) return sortKey;
  }
  throw new Error('The route accepts none of SORT_KEYS as its cursor');
}

test.each(
  samples
    .filter(({ route }) => route.query?.shape.cursor)
    .map((sample) => [formatRoute(sample.route), sample]),
)('%s never answers a broken or forged cursor with a server error', async (_routeName, sample) => {
  const { caller, input } = await prepareRequest(tenant, sample);
  const requestPage = (cursor: string) =>
    sendRouteRequest(server.apiUrl, caller, sample.route, { ...input, query: { ...input.query, cursor } });
  const sortKey = await findAcceptedSortKey(requestPage);
  const forgedKeys = sortKey.flatMap((part, index) =>
    drawValues(
      typeof part === 'number' ? EDGE_NUMBERS : [...EDGE_STRINGS, ...DATES, ...EDGE_NUMBERS.map(String)],
      VALUES_PER_FIELD,
    ).map((value) => sortKey.with(index, value)),
  );

  expect((await requestPage('not a cursor')).status).toBe(422);
  for (const forgedKey of forgedKeys) {
    expect((await requestPage(encodeCursor(forgedKey))).status, JSON.stringify(forgedKey)).toBeLessThan(500);
  }
});
