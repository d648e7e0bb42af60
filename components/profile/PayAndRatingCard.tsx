import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Pill } from '@/components/Pill';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { compensationRoutes } from '@/domain/api/compensation';
import { ratingRoutes } from '@/domain/api/ratings';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { CurrentPay } from './CurrentPay';
import { LatestRating } from './LatestRating';

function PayAndRating({ workerId }: { workerId: string }): ReactElement {
  const params = { id: workerId };
  const payRecords = useRouteQuery(compensationRoutes.listWorkerCompensation, { params, query: {} });
  const ratings = useRouteQuery(ratingRoutes.listWorkerRatings, { params, query: { limit: 1 } });
  return (
    <QueryContent query={payRecords} skeleton={<Skeleton className="h-56" />}>
      {(payPage) => (
        <>
          <CurrentPay records={payPage.items} />
          <Divider />
          <QueryContent query={ratings} skeleton={<Skeleton className="h-16" />}>
            {(ratingPage) => <LatestRating rating={ratingPage.items[0]} />}
          </QueryContent>
        </>
      )}
    </QueryContent>
  );
}

/** Fetches and shows nothing until asked, and hides again when the screen or the app is left. */
export function PayAndRatingCard({ workerId }: { workerId: string }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  useLeaveEffect(useNavigation().isFocused, () => setIsRevealed(false));

  const toggleLabel = isRevealed ? 'Hide' : 'Show';
  const toggle = (
    <Pill
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={toggleLabel}
      aria-label={`${toggleLabel} pay and rating`}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Card className="gap-4">
      <SectionHeader title="Pay and rating" actions={toggle} />
      {isRevealed && <PayAndRating workerId={workerId} />}
    </Card>
  );
}
