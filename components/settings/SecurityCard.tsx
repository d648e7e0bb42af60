import { useState, type ReactElement } from 'react';
import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { ListRow, type ListRowProps } from '@/components/list/ListRow';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { WORK_ACCOUNT_MESSAGE } from '@/components/signIn/WorkAccountNotice';
import { SkeletonRows } from '@/components/Skeleton';
import { StatusChip } from '@/components/StatusChip';
import { secondFactorRoutes, type SecondFactorStatus } from '@/domain/api/secondFactor';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { EnrollmentDialog } from './EnrollmentDialog';
import { RemoveSecondFactorDialog } from './RemoveSecondFactorDialog';
import { ReplaceCodesDialog } from './ReplaceCodesDialog';

type DialogName = 'changePassword' | 'enroll' | 'replaceCodes' | 'removeSecondFactor';

function describeSecondFactor({ isAvailable, isEnabled, isRequired }: SecondFactorStatus): string {
  if (isEnabled) return isRequired ? 'Required. Move it to a new authenticator' : 'Sign-in asks for a code';
  return isAvailable
    ? 'Add a code from an authenticator app'
    : 'Whoever runs your Orrery server has not enabled it';
}

export function SecurityCard(): ReactElement {
  const { canChangePassword } = useSignedInWorker();
  const offlineReason = useOfflineReason();
  const statusQuery = useRouteQuery(secondFactorRoutes.getSecondFactorStatus, {});
  const [dialogName, setDialogName] = useState<DialogName | null>(null);

  function closeDialog(): void {
    setDialogName(null);
  }

  function getOpenerProps(name: DialogName): Partial<ListRowProps> {
    return offlineReason ? {} : { chevron: true, onPress: () => setDialogName(name) };
  }

  function renderSecondFactor(status: SecondFactorStatus): ReactElement {
    const { isAvailable, isEnabled, recoveryCodeCount } = status;
    return (
      <>
        <ListRow
          title="Two-step verification"
          subtitle={describeSecondFactor(status)}
          leading={<IconTile icon="shield-checkmark-outline" />}
          trailing={<StatusChip label={isEnabled ? 'On' : 'Off'} tone={isEnabled ? 'success' : 'neutral'} />}
          {...((isEnabled || isAvailable) && getOpenerProps(isEnabled ? 'removeSecondFactor' : 'enroll'))}
        />
        {isEnabled && (
          <>
            <Divider />
            <ListRow
              title="Recovery codes"
              subtitle={`${recoveryCodeCount} left`}
              leading={
                <IconTile icon="help-buoy-outline" tone={recoveryCodeCount > 0 ? 'primary' : 'warning'} />
              }
              {...getOpenerProps('replaceCodes')}
            />
          </>
        )}
      </>
    );
  }

  return (
    <SectionCard title="Security" subtitle={offlineReason ?? undefined}>
      {canChangePassword ? (
        <ListRow
          title="Change password"
          leading={<IconTile icon="key-outline" />}
          {...getOpenerProps('changePassword')}
        />
      ) : (
        <ListRow
          title="Work account"
          subtitle={WORK_ACCOUNT_MESSAGE}
          leading={<IconTile icon="key-outline" />}
        />
      )}
      <Divider />
      <QueryContent query={statusQuery} skeleton={<SkeletonRows count={1} />}>
        {renderSecondFactor}
      </QueryContent>
      {dialogName === 'changePassword' && <ChangePasswordDialog onClose={closeDialog} />}
      {dialogName === 'enroll' && <EnrollmentDialog onClose={closeDialog} />}
      {dialogName === 'replaceCodes' && <ReplaceCodesDialog onClose={closeDialog} />}
      {dialogName === 'removeSecondFactor' && statusQuery.data && (
        <RemoveSecondFactorDialog isRequired={statusQuery.data.isRequired} onClose={closeDialog} />
      )}
    </SectionCard>
  );
}
