import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BulkGrantAction } from '@/components/admin/grants/BulkGrantAction';
import { GrantCopyAction } from '@/components/admin/grants/GrantCopyAction';
import { BulkInvitationAction } from '@/components/admin/workers/BulkInvitationAction';
import { Card } from '@/components/Card';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { SkeletonRows } from '@/components/Skeleton';
import { SETUP_STEPS, setupRoutes } from '@/domain/api/setup';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { ProblemCard } from './ProblemCard';
import { SectionTiles } from './SectionTiles';
import { SetupChecklist } from './SetupChecklist';

const CARD_COLUMN_WIDTH = 420;
const ACTION_COLUMN_WIDTH = 320;

const SKELETON = (
  <Card className="grow">
    <SkeletonRows count={5} />
  </Card>
);

function BulkActionCard(): ReactElement {
  return (
    <SectionCard title="Many at once">
      <Columns minWidth={ACTION_COLUMN_WIDTH}>
        <Card variant="inset" padded={false} className="px-2.5">
          <BulkGrantAction tone="warning" description="To a unit, or to everyone" />
        </Card>
        <Card variant="inset" padded={false} className="px-2.5">
          <GrantCopyAction tone="warning" description="Grants, with a capped carry-over" />
        </Card>
        <Card variant="inset" padded={false} className="px-2.5">
          <BulkInvitationAction description="All who were never invited" />
        </Card>
      </Columns>
    </SectionCard>
  );
}

export function Overview(): ReactElement {
  const { tenant } = useSignedInWorker();
  const setupStatus = useRouteQuery(setupRoutes.getSetupStatus, {});
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const { data } = setupStatus;
  const nextStep = SETUP_STEPS.find((step) => !data?.steps[step]);
  const problemCard = data?.steps.worker && <ProblemCard problemCounts={data.problemCounts} />;
  return (
    <Screen title="Admin" subtitle={tenant.name} onRefresh={refetchVisibleQueries}>
      <Columns minWidth={CARD_COLUMN_WIDTH}>
        <View className="grow">
          <QueryContent query={setupStatus} skeleton={SKELETON}>
            {({ steps }) => (nextStep ? <SetupChecklist steps={steps} nextStep={nextStep} /> : problemCard)}
          </QueryContent>
        </View>
        <SectionTiles />
      </Columns>
      {nextStep && problemCard}
      {data?.steps.worker && <BulkActionCard />}
    </Screen>
  );
}
