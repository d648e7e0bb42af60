import type { UseQueryResult } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { Columns } from '@/components/layout/Columns';
import { QueryContent } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import type { LensView } from '@/domain/api/lenses';
import { LENS_BAND_LABELS, LENS_TEXTS, type DataLens, type LensBand } from '@/domain/rules/lenses';
import { formatNumber } from '@/utils/formatNumbers';
import { BandDot } from './BandDot';
import { describeQueryStatus } from './describeQueryStatus';

const MIN_ROW_WIDTH = 230;

/** Why the legend has no rows to show, or undefined when it has. */
export function describeEmptyLegend(query: UseQueryResult<LensView>): string | undefined {
  if (!query.data) return describeQueryStatus(query);
  const { legend } = query.data;
  if (!legend) return 'Lenses show only the people below you.';
  return sumBy(legend, 'count') === 0 ? 'There is nobody in this team to count.' : undefined;
}

interface LegendRowProps {
  band: LensBand;
  count: number;
  onPress: () => void;
}

function LegendRow({ band, count, onPress }: LegendRowProps): ReactElement {
  const color = count > 0 ? 'foreground' : 'muted';
  return (
    <Touchable
      aria-label={`${LENS_BAND_LABELS[band]}: ${formatNumber(count)}`}
      disabled={count === 0}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-control bg-inset py-3 pl-4 pr-3"
    >
      <BandDot band={band} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText color={color} className="shrink grow basis-[6rem]">
          {LENS_BAND_LABELS[band]}
        </AppText>
        <AppText variant="rowTitle" color={color}>
          {formatNumber(count)}
        </AppText>
      </View>
      <View className="-ml-1.5 w-4">{count > 0 && <Icon name="chevron-forward" size={16} />}</View>
    </Touchable>
  );
}

interface LensLegendProps {
  lens: DataLens;
  query: UseQueryResult<LensView>;
  onSelectBand: (band: LensBand) => void;
}

export function LensLegend({ lens, query, onSelectBand }: LensLegendProps): ReactElement {
  const { legendTitle, explanation } = LENS_TEXTS[lens];
  const emptyMessage = describeEmptyLegend(query);

  function renderContent(): ReactElement {
    if (query.isLoading) return <Skeleton className="h-28" />;
    if (emptyMessage && query.isError)
      return <InlineMessage message={emptyMessage} action={{ label: 'Retry', onPress: query.refetch }} />;
    if (emptyMessage) return <InlineMessage tone="info" message={emptyMessage} />;
    return (
      <QueryContent query={query}>
        {({ legend }) => (
          <>
            <Columns minWidth={MIN_ROW_WIDTH}>
              {legend?.map(({ band, count }) => (
                <LegendRow key={band} band={band} count={count} onPress={() => onSelectBand(band)} />
              ))}
            </Columns>
            <AppText variant="caption">{explanation}</AppText>
          </>
        )}
      </QueryContent>
    );
  }

  return (
    <View className="gap-3">
      <AppText variant="rowTitle" role="heading" aria-level={2}>
        {legendTitle}
      </AppText>
      {renderContent()}
    </View>
  );
}
