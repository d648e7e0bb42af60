import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EditorProps } from '@/components/admin/frame/RecordBrowser';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { EmploymentChip } from '@/components/EmploymentChip';
import { IconButton } from '@/components/IconButton';
import { KeyboardCollapsible } from '@/components/layout/KeyboardCollapsible';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import type { RosterDetail } from '@/domain/api/roster';
import { formatFullName } from '@/domain/rules/names';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { AccountTab } from './AccountTab';
import { ActionsTab } from './ActionsTab';
import { DetailsTab } from './DetailsTab';
import { HistoryTab } from './HistoryTab';
import { NewWorkerForm } from './NewWorkerForm';

const WORKER_TABS = [
  { value: 'details', label: 'Details', Content: DetailsTab },
  { value: 'history', label: 'History', Content: HistoryTab },
  { value: 'account', label: 'Account', Content: AccountTab },
  { value: 'actions', label: 'Actions', Content: ActionsTab },
] as const;

export function WorkerPane({ record: worker }: EditorProps<RosterDetail>): ReactElement {
  const { params } = useAdminLocation();
  const { setParams } = useAdminNavigation();
  const { openWorkerProfile } = useAppNavigation();
  const today = useToday();
  if (!worker) return <NewWorkerForm />;

  const activeTab = WORKER_TABS.find(({ value }) => value === params.tab) ?? WORKER_TABS[0];
  return (
    <>
      <KeyboardCollapsible>
        <View className="flex-row items-center gap-3 px-5 pb-1 pt-5">
          <Avatar person={worker} size={56} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="section" numberOfLines={2} className="shrink">
                {formatFullName(worker)}
              </AppText>
              <EmploymentChip worker={worker} today={today} />
            </View>
            <AppText variant="caption" numberOfLines={2}>
              {compact([worker.jobTitle, worker.orgUnitName]).join(' · ')}
            </AppText>
          </View>
          <IconButton
            icon="person-outline"
            label="Open profile"
            variant="outline"
            onPress={() => openWorkerProfile(worker.id)}
          />
        </View>
      </KeyboardCollapsible>
      <UnderlineTabs
        label="Worker"
        options={WORKER_TABS}
        value={activeTab.value}
        onChange={(tab) => tab !== activeTab.value && setParams({ tab })}
      />
      <activeTab.Content worker={worker} />
    </>
  );
}
