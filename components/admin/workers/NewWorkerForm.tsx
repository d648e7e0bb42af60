import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { EMPTY_PAY, PayFields } from '@/components/admin/compensation/PayFields';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { OrgUnitPrerequisite } from '@/components/admin/fields/Prerequisites';
import { FormSkeleton } from '@/components/admin/frame/FormSkeleton';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { FormDecimalField } from '@/components/form/FormDecimalField';
import { FormToggle } from '@/components/form/FormToggle';
import { Columns } from '@/components/layout/Columns';
import { QueryContent } from '@/components/query/QueryContent';
import type { TimeOffType } from '@/domain/api/timeOffTypes';
import { workerAdminRoutes } from '@/domain/api/workerAdmin';
import { getYear } from '@/domain/rules/dates';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useTimeOffTypes } from '@/hooks/admin/useTimeOffTypes';
import { useToday } from '@/hooks/useToday';
import { buildFirstGrants, newWorkerFormSchema } from './newWorkerSchema';
import { EMPTY_WORKER, WorkerAccessFields, WorkerProfileFields } from './WorkerFields';

const GRANT_COLUMN_WIDTH = 140;

function getFirstGrantYear(hireDate: string | null, today: string): number {
  return getYear(hireDate && hireDate > today ? hireDate : today);
}

function NewWorkerFields({ activeTypes }: { activeTypes: TimeOffType[] }): ReactElement {
  const { orgUnitId = null } = useAdminLocation().params;
  const today = useToday();
  const createWorker = useAdminWrite(workerAdminRoutes.createWorker);
  const editor = useRecordEditor({
    record: undefined,
    schema: newWorkerFormSchema,
    defaultValues: {
      ...EMPTY_WORKER,
      orgUnitId,
      hireDate: today,
      compensation: EMPTY_PAY,
      grantHours: Object.fromEntries(activeTypes.map(({ id }) => [id, null])),
      invite: false,
    },
    // Neither the salary nor the role is kept: copying them unnoticed would do harm.
    keptFields: [
      'orgUnitId',
      'managerId',
      'jobLevel',
      'location',
      'hireDate',
      'compensation.currency',
      'compensation.rangeMin',
      'compensation.rangeMid',
      'compensation.rangeMax',
      'grantHours',
      'userEnabled',
      'invite',
    ],
    firstField: 'firstName',
    saveRecord: ({ grantHours, ...worker }) =>
      createWorker({
        body: { ...worker, grants: buildFirstGrants(grantHours, getFirstGrantYear(worker.hireDate, today)) },
      }),
  });
  const { control } = editor.form;
  const [hireDate, userEnabled] = useWatch({ control, name: ['hireDate', 'userEnabled'] });

  return (
    <FormProvider {...editor.form}>
      <RecordForm editor={editor}>
        <OrgUnitPrerequisite />
        <WorkerProfileFields showsExitDate />
        <FieldGroup
          title="First pay"
          description="Optional. It is saved when you enter a salary, and applies from the hire date."
        >
          <PayFields control={control} getFieldPath={(name) => `compensation.${name}` as const} />
        </FieldGroup>
        {activeTypes.length > 0 && (
          <FieldGroup
            title={`Time off for ${getFirstGrantYear(hireDate, today)}`}
            description="Optional. An empty field grants nothing."
          >
            <Columns minWidth={GRANT_COLUMN_WIDTH}>
              {activeTypes.map(({ id, name }) => (
                <FormDecimalField
                  key={id}
                  control={control}
                  name={`grantHours.${id}`}
                  label={name}
                  suffix="h"
                />
              ))}
            </Columns>
          </FieldGroup>
        )}
        <FieldGroup title="Access">
          <WorkerAccessFields />
          {userEnabled && (
            <FormToggle
              control={control}
              name="invite"
              label="Send the invitation now"
              description="Or invite everyone at once when you are ready."
            />
          )}
        </FieldGroup>
      </RecordForm>
    </FormProvider>
  );
}

export function NewWorkerForm(): ReactElement {
  const types = useTimeOffTypes();
  return (
    <QueryContent query={types} skeleton={<FormSkeleton />}>
      {({ items }) => <NewWorkerFields activeTypes={items.filter(({ active }) => active)} />}
    </QueryContent>
  );
}
