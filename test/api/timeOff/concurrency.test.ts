import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/rules/dates';
import { toHundredths } from '@/domain/rules/decimals';
import { setUpServer } from '@/test/support/apiFixture';
import { APPROVE, buildCancelPath, buildDecisionPath, createTimeOffTeam, DENY } from '@/test/support/timeOff';

const server = setUpServer();

const operationArbitrary = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      'submit',
      'submit',
      'submit',
      'approve',
      'deny',
      'cancel',
      'editGrant',
      'bulkGrant',
    ),
    grantIndex: fc.nat(1),
    requestIndex: fc.nat(2),
    startOffset: fc.nat(25),
    extraDayCount: fc.nat(3),
    hoursPerDay: fc.constantFrom(0.5, 6.4, 7.5, 8),
    hours: fc.constantFrom(0, 19.2, 40, 64),
  }),
);

// The operations of one batch run concurrently, and the batches in sequence.
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 8 }), {
  minLength: 8,
  maxLength: 8,
});

/** Returns undefined when the operation names a request that does not exist yet. */
function sendOperation({ admin, manager, employee, sendRequest }, grants, requests, operation) {
  const { kind, hours, hoursPerDay } = operation;
  const { id: grantId, typeId, year } = grants[operation.grantIndex];
  const request = requests[operation.requestIndex];
  const startDate = addDays('2027-06-07', operation.startOffset);
  switch (kind) {
    case 'submit':
      return sendRequest(startDate, addDays(startDate, operation.extraDayCount), { typeId, hoursPerDay });
    case 'editGrant':
      return admin.send('PATCH', `/time-off/grants/${grantId}`, { hours });
    case 'bulkGrant':
      return admin.send('POST', '/time-off/bulk-grants', { typeId, year, hours, overwrite: true });
    case 'cancel':
      return request && employee.send('POST', buildCancelPath(request));
    default:
      return request && manager.send('POST', buildDecisionPath(request), kind === 'approve' ? APPROVE : DENY);
  }
}

function expectConsistentBalance({ typeId, granted, used, pending, available }, requests) {
  const sumHundredths = (status) =>
    sumBy(requests, (request) =>
      request.typeId === typeId && request.status === status ? toHundredths(request.totalHours) : 0,
    );
  expect([used, pending].map(toHundredths)).toEqual([sumHundredths('approved'), sumHundredths('pending')]);
  expect(sumBy([used, pending, available], toHundredths)).toBe(toHundredths(granted));
  expect(available).toBeGreaterThanOrEqual(0);
}

function expectNoOverlap(requests) {
  const liveRequests = requests.filter(({ status }) => status === 'pending' || status === 'approved');
  const overlapping = liveRequests.filter((first) =>
    liveRequests.some(
      (second) => first !== second && first.startDate <= second.endDate && second.startDate <= first.endDate,
    ),
  );
  expect(overlapping).toEqual([]);
}

test('under concurrent operations, balances add up, stay at or above zero, and no live requests overlap', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const team = await createTimeOffTeam(server);
      const sickLeave = await team.admin.post('/time-off/types', { name: 'Sick leave' });
      const grants = [team.grant, await team.grantHours(team.employee, { typeId: sickLeave.id })];
      let requests = [];
      for (const batch of batches) {
        const replies = await Promise.all(
          batch.map((operation) => sendOperation(team, grants, requests, operation)),
        );
        for (const { status, body } of replies.filter(Boolean)) {
          expect([200, 201, 422]).toContain(status);
          outcomes.add(body.code ?? body.status);
        }
        requests = await team.employee.listAll('/time-off/requests');
        expectNoOverlap(requests);
        for (const balance of await team.employee.listAll('/time-off/balances'))
          expectConsistentBalance(balance, requests);
      }
    }),
    { numRuns: 8, endOnFailure: true },
  );
  // The generated operations must reach every status and both guards.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'pending',
      'approved',
      'denied',
      'cancelled',
      'insufficient_balance',
      'overlapping_request',
    ]),
  );
});
