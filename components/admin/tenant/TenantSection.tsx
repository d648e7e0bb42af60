import identity from 'lodash/identity';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { FormSkeleton } from '@/components/admin/frame/FormSkeleton';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { SectionScreen } from '@/components/admin/frame/SectionScreen';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { SECOND_FACTOR_OPTIONS } from '@/components/admin/options';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { FormSelect } from '@/components/form/FormSelect';
import { FormTextField } from '@/components/form/FormTextField';
import { FormTypeAheadField } from '@/components/form/FormTypeAheadField';
import { InlineMessage } from '@/components/InlineMessage';
import { Columns } from '@/components/layout/Columns';
import { QueryContent } from '@/components/query/QueryContent';
import { tenantRoutes, TIME_ZONE_MESSAGE, type TenantSettings } from '@/domain/api/tenants';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { buildTimeZoneOption, searchTimeZones } from './timeZones';

// Only the server validates the zone, because Hermes rejects some valid names.
const tenantFormSchema = tenantRoutes.updateTenantSettings.body.extend({
  timeZone: z.string(TIME_ZONE_MESSAGE),
});

function RequirementWarning(): ReactElement {
  const { hasSecondFactor } = useSignedInWorker();
  const { openTab } = useAppNavigation();
  return hasSecondFactor ? (
    <InlineMessage
      tone="warning"
      message="Anyone this covers who has no two-step verification is signed out at once, and sets it up at their next sign-in."
    />
  ) : (
    <InlineMessage
      tone="info"
      message="Turn it on for your own account first."
      action={{ label: 'Open Settings', onPress: () => openTab('Settings') }}
    />
  );
}

function TenantForm({ tenant }: { tenant: TenantSettings }): ReactElement {
  const [timeZoneQuery, setTimeZoneQuery] = useState('');
  const updateSettings = useAdminWrite(tenantRoutes.updateTenantSettings);
  const editor = useRecordEditor({
    record: tenant,
    schema: tenantFormSchema,
    defaultValues: { name: '', timeZone: null, secondFactorRequirement: null },
    saveRecord: (body) => updateSettings({ body }),
  });
  const { control } = editor.form;
  const requirement = useWatch({ control, name: 'secondFactorRequirement' });

  return (
    <RecordForm
      editor={editor}
      title={tenant.name}
      subtitle="These settings apply to everyone in the company."
    >
      <Columns>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          hint="Shown at sign-in, in mail and in the swirl."
        />
        <FormTypeAheadField
          control={control}
          name="timeZone"
          label="Time zone"
          placeholder="City or country"
          hint="Decides when today starts, for exits and time off."
          knownItem={buildTimeZoneOption(tenant.timeZone)}
          options={searchTimeZones(timeZoneQuery)}
          describeOption={identity}
          onSearch={setTimeZoneQuery}
        />
      </Columns>
      <FieldGroup title="Sign-in">
        <Columns>
          <Fact label="Tenant code" value={tenant.code} />
          <Fact
            label="People sign in with"
            value={
              tenant.usesDirectory ? 'Their company directory account' : 'Their email and an Orrery password'
            }
          />
        </Columns>
        <FormSelect
          control={control}
          name="secondFactorRequirement"
          label="Two-step verification"
          options={SECOND_FACTOR_OPTIONS}
        />
        {requirement !== tenant.secondFactorRequirement && requirement !== 'optional' && (
          <RequirementWarning />
        )}
      </FieldGroup>
    </RecordForm>
  );
}

export function TenantSection(): ReactElement {
  const settings = useRouteQuery(tenantRoutes.getTenantSettings, {});
  return (
    <SectionScreen>
      <View className="flex-1">
        <Card padded={false} className="max-w-3xl shrink">
          <QueryContent query={settings} skeleton={<FormSkeleton />}>
            {(tenant) => <TenantForm tenant={tenant} />}
          </QueryContent>
        </Card>
      </View>
    </SectionScreen>
  );
}
