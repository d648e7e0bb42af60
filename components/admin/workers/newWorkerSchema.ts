import { z } from 'zod';
import type { PayDraft } from '@/components/admin/compensation/PayFields';
import { compensationFields } from '@/domain/api/compensation';
import { grantHoursField } from '@/domain/api/grants';
import { workerFields, type NewWorker } from '@/domain/api/workerAdmin';

interface NewWorkerDraft extends z.input<typeof workerFields> {
  compensation: PayDraft;
  /** By time off type id. An empty field grants nothing. */
  grantHours: Record<string, number | null | undefined>;
  invite: boolean;
}

/** Without a salary there is no pay record, so a range that was kept from the last worker needs no clearing. */
function omitUnusedSections({ compensation, invite, ...worker }: NewWorkerDraft): unknown {
  return {
    ...worker,
    compensation:
      compensation.baseSalary === null ? null : { ...compensation, effectiveDate: worker.hireDate },
    invite: invite && Boolean(worker.userEnabled),
  };
}

export const newWorkerFormSchema: z.ZodType<NewWorker & Pick<NewWorkerDraft, 'grantHours'>, NewWorkerDraft> =
  z.preprocess(
    omitUnusedSections,
    workerFields.extend({
      compensation: compensationFields.nullable(),
      grantHours: z.record(z.string(), grantHoursField.nullish()),
      invite: z.boolean(),
    }),
  );

export function buildFirstGrants(
  grantHours: NewWorkerDraft['grantHours'],
  year: number,
): NewWorker['grants'] {
  return Object.entries(grantHours).flatMap(([typeId, hours]) =>
    typeof hours === 'number' ? [{ typeId, year, hours }] : [],
  );
}
