import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { formatOrgUnitPath } from '@/components/admin/fields/pickerOptions';
import { OrgUnitPicker, WorkerPicker } from '@/components/admin/fields/RecordPickers';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { RecordForm } from '@/components/admin/frame/RecordForm';
import { useRecordEditor } from '@/components/admin/frame/useRecordEditor';
import { FormTextField } from '@/components/form/FormTextField';
import { Pill } from '@/components/Pill';
import { StatTile } from '@/components/StatTile';
import { orgUnitFields, orgUnitRoutes, type OrgUnit } from '@/domain/api/orgUnits';
import { NEW_RECORD_ID, useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { formatNumber } from '@/utils/formatNumbers';

/** A change is described by names, never by ids. */
function addParentName(unit: OrgUnit): OrgUnit & { parentName: string | null } {
  return { ...unit, parentName: unit.ancestors.at(-1)?.name ?? null };
}

function OrgUnitLinks({ orgUnitId }: { orgUnitId: string }): ReactElement {
  const { openSection, setParams } = useAdminNavigation();
  return (
    <FieldGroup title="In this unit">
      <View className="flex-row flex-wrap gap-2">
        <Pill icon="people-outline" label="Workers" onPress={() => openSection('workers', { orgUnitId })} />
        <Pill
          icon="briefcase-outline"
          label="Positions"
          onPress={() => openSection('positions', { orgUnitId })}
        />
        <Pill
          icon="add"
          label="Add a unit below"
          onPress={() => setParams({ recordId: NEW_RECORD_ID, orgUnitId })}
        />
      </View>
    </FieldGroup>
  );
}

export function OrgUnitEditor({ record }: EditorProps<OrgUnit>): ReactElement {
  const { params } = useAdminLocation();
  const createUnit = useAdminWrite(orgUnitRoutes.createOrgUnit);
  const updateUnit = useAdminWrite(orgUnitRoutes.updateOrgUnit);
  const deleteUnit = useAdminWrite(orgUnitRoutes.deleteOrgUnit);
  const editor = useRecordEditor({
    record: record && addParentName(record),
    schema: orgUnitFields,
    defaultValues: { name: '', parentId: params.orgUnitId ?? null, headWorkerId: null },
    keptFields: ['parentId'],
    firstField: 'name',
    saveRecord: async (body) =>
      addParentName(await (record ? updateUnit({ params: { id: record.id }, body }) : createUnit({ body }))),
  });
  const { control } = editor.form;
  const deletion = record && {
    message: `${record.name} will be removed. Past figures keep its name.`,
    deleteRecord: () => deleteUnit({ params: { id: record.id } }),
  };

  return (
    <RecordForm
      editor={editor}
      title={record?.name}
      subtitle={record && formatOrgUnitPath(record)}
      deletion={deletion}
    >
      {record && (
        <View className="flex-row flex-wrap gap-3">
          <StatTile value={formatNumber(record.workerCount)} label="Own workers" />
          <StatTile value={formatNumber(record.childCount)} label="Units below" />
        </View>
      )}
      <FormTextField control={control} name="name" label="Name" />
      <OrgUnitPicker
        control={control}
        name="parentId"
        label="Parent unit"
        placeholder="None: a top-level unit"
      />
      <WorkerPicker control={control} name="headWorkerId" label="Head" placeholder="Nobody yet" />
      {record && <OrgUnitLinks orgUnitId={record.id} />}
    </RecordForm>
  );
}
