import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { swirlRoutes } from '@/domain/api/swirl';
import type { Worker } from '@/domain/api/workers';
import { canReadPayAndRatings, hasRoleAtLeast, type Relation } from '@/domain/rules/permissions';
import { useLayout } from '@/hooks/useLayout';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { IdentityCard } from './IdentityCard';
import { PayAndRatingCard } from './PayAndRatingCard';
import { ReportsCard } from './ReportsCard';

const MAIN_COLUMN_WIDTH = 380;
const SIDE_COLUMN_WIDTH = 284;

interface ProfileLayoutProps {
  worker: Worker;
  relation: Relation;
  /** The main column. */
  children: ReactNode;
}

export function ProfileSkeleton(): ReactElement {
  return (
    <View className="gap-4">
      <Skeleton className="h-56" />
      <SkeletonRows />
    </View>
  );
}

export function ProfileLayout({ worker, relation, children }: ProfileLayoutProps): ReactElement {
  const isPhone = useLayout() === 'phone';
  const mainWidth = useTextScaledLength(MAIN_COLUMN_WIDTH);
  const sideWidth = useTextScaledLength(SIDE_COLUMN_WIDTH);
  // A worker with reports always has at least the manager role.
  const canListReports = hasRoleAtLeast(relation.role, 'manager') && hasRoleAtLeast(worker.role, 'manager');
  const reports = useRouteQuery(
    swirlRoutes.listReports,
    { params: { id: worker.id }, query: {} },
    { persist: true, enabled: canListReports },
  );

  const payCard = canReadPayAndRatings(relation) && <PayAndRatingCard workerId={worker.id} />;
  const sidePayCard = !isPhone && payCard;
  const reportsCard = canListReports && reports.data?.total !== 0 && (
    <ReportsCard workerId={worker.id} query={reports} />
  );

  return (
    <>
      <IdentityCard worker={worker} relation={relation} />
      {isPhone && payCard}
      {/* `children` keeps its position in every layout, so that turning a phone loses no typed text. */}
      <View className="grow flex-row flex-wrap content-stretch gap-4">
        <View className="shrink grow-[4]" style={{ flexBasis: isPhone ? '100%' : mainWidth }}>
          {children}
        </View>
        {(sidePayCard || reportsCard) && (
          <View className="shrink grow gap-4" style={{ flexBasis: sideWidth }}>
            {sidePayCard}
            {reportsCard}
          </View>
        )}
      </View>
    </>
  );
}
