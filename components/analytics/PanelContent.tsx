import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InlineMessage } from '@/components/InlineMessage';
import { QueryContent } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { FIGURE_EXPLANATIONS } from '@/domain/rules/analytics';
import type { PanelQueries } from '@/hooks/analytics/usePanelQueries';
import type { AnalyticsParams } from '@/types/analytics';
import { CompensationFigures } from './CompensationFigures';
import type { PanelProps } from './panelProps';
import { TalentFigures } from './TalentFigures';
import { WorkforceFigures } from './WorkforceFigures';

const SKELETON = (
  <>
    <Skeleton className="h-[70px]" />
    <Skeleton className="h-72" />
    <Skeleton className="h-72" />
  </>
);

interface PanelContentProps extends Omit<PanelProps<unknown>, 'data'> {
  params: AnalyticsParams;
  queries: PanelQueries;
}

export function PanelContent({
  params: { panel },
  queries,
  getSelectableProps,
  onChangeParams,
}: PanelContentProps): ReactElement {
  const { data: header, isPlaceholderData } = queries[panel];
  return (
    // The previous filters' figures stay in place, dimmed and inert, until the new ones arrive.
    <View
      aria-busy={isPlaceholderData}
      className={`grow gap-4 ${isPlaceholderData ? 'pointer-events-none opacity-50' : ''}`}
    >
      {header?.projected && (
        <InlineMessage tone="info" message={`Projected. ${FIGURE_EXPLANATIONS.projected}`} />
      )}
      {panel === 'workforce' && (
        <QueryContent query={queries.workforce} skeleton={SKELETON}>
          {(data) => (
            <WorkforceFigures
              data={data}
              getSelectableProps={getSelectableProps}
              onChangeParams={onChangeParams}
            />
          )}
        </QueryContent>
      )}
      {panel === 'compensation' && (
        <QueryContent query={queries.compensation} skeleton={SKELETON}>
          {(data) => <CompensationFigures data={data} getSelectableProps={getSelectableProps} />}
        </QueryContent>
      )}
      {panel === 'talent' && (
        <QueryContent query={queries.talent} skeleton={SKELETON}>
          {(data) => <TalentFigures data={data} getSelectableProps={getSelectableProps} />}
        </QueryContent>
      )}
    </View>
  );
}
