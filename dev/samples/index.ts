import type { SignedInUser } from '@/dev/signIn';
import { accountSamples } from './accounts';
import { analyticsSamples } from './analytics';
import type { RequestInput } from './client';
import { createSubject, organizationSamples } from './organization';
import { recordSamples } from './records';
import { getCaller, type Sample, type SampleTenant } from './sample';
import { timeOffSamples } from './timeOff';

/** One valid request for each route of the API. */
export const samples: Sample[] = [
  ...accountSamples,
  ...organizationSamples,
  ...recordSamples,
  ...timeOffSamples,
  ...analyticsSamples,
];

export interface PreparedRequest {
  /** Null when the request is sent signed out. */
  caller: SignedInUser | null;
  subject: SignedInUser;
  input: RequestInput;
}

/** Hires a new subject and creates their records. A read can then be sent repeatedly, and a write once. */
export async function prepareRequest(tenant: SampleTenant, sample: Sample): Promise<PreparedRequest> {
  const context = { ...tenant, subject: await createSubject(tenant) };
  return {
    caller: getCaller(context, sample),
    subject: context.subject,
    input: await sample.buildInput(context),
  };
}
