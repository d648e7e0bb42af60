import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormSkeleton } from '@/components/admin/frame/FormSkeleton';
import { Columns } from '@/components/Columns';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { SETUP_STEPS, setupRoutes } from '@/domain/api/setup';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { ProblemCard } from './ProblemCard';
import { SectionTiles } from './SectionTiles';
import { SetupChecklist } from './SetupChecklist';

const COLUMN_WIDTH = 420;

export function OverviewSection(): ReactElement {
  const { tenant } = useSignedInWorker();
  const setupStatus = useRouteQuery(setupRoutes.getSetupStatus, {});
  const refetchVisibleQueries = useRefetchVisibleQueries();
  return (
    <Screen title="Admin" subtitle={tenant.name} onRefresh={refetchVisibleQueries}>
      <Columns minWidth={COLUMN_WIDTH}>
        <View className="grow gap-3">
          <QueryContent query={setupStatus} skeleton={<FormSkeleton />}>
            {({ steps, problemCounts }) => {
              const nextStep = SETUP_STEPS.find((step) => !steps[step]);
              return (
                <>
                  {nextStep && <SetupChecklist steps={steps} nextStep={nextStep} />}
                  {steps.worker && <ProblemCard problemCounts={problemCounts} />}
                </>
              );
            }}
          </QueryContent>
        </View>
        <SectionTiles />
      </Columns>
    </Screen>
  );
}
