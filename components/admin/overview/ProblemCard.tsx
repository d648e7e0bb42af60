import sortBy from 'lodash/sortBy';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { PROBLEM_DESCRIPTIONS } from '@/components/admin/workers/problems';
import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/list/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { StatusChip } from '@/components/StatusChip';
import { accountRoutes } from '@/domain/api/accounts';
import { WORKER_PROBLEMS, type SetupStatus, type WorkerProblem } from '@/domain/api/setup';
import { formatCount } from '@/domain/rules/text';
import { useAdminNavigation } from '@/hooks/admin/useAdminNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { formatNumber } from '@/utils/formatNumbers';

function ProblemRow({ problem, workerCount }: { problem: WorkerProblem; workerCount: number }): ReactElement {
  const { openSection } = useAdminNavigation();
  const isPhone = useLayout() === 'phone';
  const { label, resolvedLabel, consequence, icon } = PROBLEM_DESCRIPTIONS[problem];
  if (workerCount === 0) {
    return <ListRow title={resolvedLabel} leading={<IconTile icon="checkmark" tone="success" />} />;
  }
  return (
    <ListRow
      title={label}
      subtitle={consequence}
      leading={<IconTile icon={icon} tone="warning" />}
      trailing={
        <StatusChip
          label={isPhone ? formatNumber(workerCount) : formatCount(workerCount, 'worker')}
          tone="warning"
        />
      }
      chevron
      onPress={() => openSection('workers', { problem })}
    />
  );
}

export function ProblemCard({ problemCounts }: Pick<SetupStatus, 'problemCounts'>): ReactElement {
  const { openSection } = useAdminNavigation();
  const undeliveredMail = useRouteQuery(accountRoutes.listUndeliveredMail, { query: { limit: 1 } });
  return (
    <SectionCard title="Needs fixing" className="grow">
      {undeliveredMail.data?.items.length ? (
        <InlineMessage
          tone="warning"
          message="Some mail could not be delivered."
          action={{ label: 'See which', onPress: () => openSection('mail') }}
          className="mb-2"
        />
      ) : null}
      {sortBy(WORKER_PROBLEMS, (problem) => problemCounts[problem] === 0).map((problem, index) => (
        <Fragment key={problem}>
          {index > 0 && <Divider />}
          <View className="grow justify-center">
            <ProblemRow problem={problem} workerCount={problemCounts[problem]} />
          </View>
        </Fragment>
      ))}
    </SectionCard>
  );
}
