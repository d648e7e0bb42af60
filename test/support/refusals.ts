import { expect } from 'vitest';

/** Asserts a 422 with this error code, whose message belongs beside `field`. Returns the message. */
export async function expectRefusal(pendingReply, code: string, field?: string) {
  const { status, body } = await pendingReply;
  expect({ status, code: body?.code, fields: Object.keys(body?.fields ?? {}) }).toEqual({
    status: 422,
    code,
    fields: field ? [field] : [],
  });
  return body.message;
}
