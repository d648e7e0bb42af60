// The fields that the forms of a new and of an existing worker share. Both wrap them in a FormProvider.
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { JobLevelField } from '@/components/admin/fields/JobLevelField';
import { OrgUnitPicker, WorkerPicker } from '@/components/admin/fields/RecordPickers';
import { SegmentedField } from '@/components/admin/fields/SegmentedField';
import { ROLE_OPTIONS } from '@/components/admin/options';
import { FormDateField } from '@/components/form/FormDateField';
import { FormTextField } from '@/components/form/FormTextField';
import { FormToggle } from '@/components/form/FormToggle';
import { Columns } from '@/components/layout/Columns';
import type { workerFields } from '@/domain/api/workerAdmin';

type WorkerValues = z.input<typeof workerFields>;

export const EMPTY_WORKER = {
  firstName: '',
  lastName: '',
  email: '',
  jobTitle: '',
  jobLevel: null,
  orgUnitId: null,
  managerId: null,
  location: '',
  hireDate: null,
  exitDate: null,
  role: 'employee',
  userEnabled: true,
} as const;

// The fields describe someone else, so the admin's own autofill data would be wrong.
const NAME_INPUT_PROPS = { autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false } as const;

export function WorkerProfileFields({ showsExitDate }: { showsExitDate: boolean }): ReactElement {
  const { control } = useFormContext<WorkerValues>();
  const exitDate = useWatch({ control, name: 'exitDate' });
  return (
    <>
      <Columns>
        <FormTextField control={control} name="firstName" label="First name" {...NAME_INPUT_PROPS} />
        <FormTextField control={control} name="lastName" label="Last name" {...NAME_INPUT_PROPS} />
      </Columns>
      <Columns>
        <FormTextField
          control={control}
          name="email"
          label="Email"
          {...NAME_INPUT_PROPS}
          autoCapitalize="none"
          inputMode="email"
        />
        <FormTextField control={control} name="jobTitle" label="Job title" autoComplete="off" />
      </Columns>
      <Columns>
        <OrgUnitPicker control={control} name="orgUnitId" label="Org unit" />
        <WorkerPicker
          control={control}
          name="managerId"
          label="Manager"
          placeholder="No manager"
          includeLeavers={Boolean(exitDate)}
        />
      </Columns>
      <Columns>
        <JobLevelField control={control} name="jobLevel" />
        <FormTextField control={control} name="location" label="Location" autoComplete="off" />
      </Columns>
      <Columns>
        <FormDateField control={control} name="hireDate" label="Hire date" />
        {showsExitDate && (
          <FormDateField control={control} name="exitDate" label="Exit date, if any" clearable />
        )}
      </Columns>
    </>
  );
}

export function WorkerAccessFields(): ReactElement {
  const { control } = useFormContext<WorkerValues>();
  return (
    <>
      <SegmentedField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint="An employee who gets a report becomes a manager."
      />
      <FormToggle control={control} name="userEnabled" label="Allowed to sign in" />
    </>
  );
}
