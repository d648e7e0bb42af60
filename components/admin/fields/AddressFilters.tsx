// Filters that a link from another section sets in the address. Pressing one removes it.
import type { ReactElement } from 'react';
import { Pill } from '@/components/Pill';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import type { AdminParams } from '@/types/admin';
import { useOrgUnitOption, useWorkerOption } from './pickerOptions';

export function AddressFilter({
  param,
  label,
}: {
  param: keyof AdminParams;
  label: string;
}): ReactElement | null {
  const { params } = useAdminLocation();
  const { setParams } = useAdminNavigation();
  if (!params[param]) return null;
  return (
    <Pill
      selected
      label={label}
      aria-label={`Remove filter: ${label}`}
      trailingIcon="close"
      onPress={() => setParams({ [param]: undefined })}
    />
  );
}

export function WorkerFilter(): ReactElement {
  const worker = useWorkerOption(useAdminLocation().params.workerId);
  return <AddressFilter param="workerId" label={worker?.title ?? 'One worker'} />;
}

export function OrgUnitFilter(): ReactElement {
  const unit = useOrgUnitOption(useAdminLocation().params.orgUnitId);
  return <AddressFilter param="orgUnitId" label={unit?.title ?? 'One org unit'} />;
}
