import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Columns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { QueryContent } from '@/components/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import type { LensView } from '@/domain/api/lenses';
import { LENS_BAND_LABELS, LENS_TEXTS, type DataLens, type LensBand } from '@/domain/rules/lenses';
import { formatNumber } from '@/utils/formatNumbers';
import { BandDot } from './BandDot';

const MIN_ROW_WIDTH = 230;

interface LensLegendProps {
  lens: DataLens;
  query: UseQueryResult<LensView>;
  onSelectBand: (band: LensBand) => void;
}

export function LensLegend({ lens, query, onSelectBand }: LensLegendProps): ReactElement {
  const { legendTitle, explanation } = LENS_TEXTS[lens];
  return (
    <View className="gap-3">
      <AppText variant="rowTitle" role="heading" aria-level={2}>
        {legendTitle}
      </AppText>
      <QueryContent query={query} skeleton={<Skeleton className="h-28" />}>
        {({ legend }) =>
          legend ? (
            <>
              <Columns minWidth={MIN_ROW_WIDTH}>
                {legend.map(({ band, count }) => (
                  <Touchable
                    key={band}
                    aria-label={`${LENS_BAND_LABELS[band]}: ${formatNumber(count)}`}
                    disabled={count === 0}
                    onPress={() => onSelectBand(band)}
                    className="flex-row items-center gap-3 rounded-control bg-inset py-3 pl-4 pr-3"
                  >
                    <BandDot band={band} />
                    <AppText color={count ? 'foreground' : 'muted'} className="flex-1">
                      {LENS_BAND_LABELS[band]}
                    </AppText>
                    <AppText variant="rowTitle" color={count ? 'foreground' : 'muted'}>
                      {formatNumber(count)}
                    </AppText>
                    <View className="-ml-1.5 w-4">
                      {count > 0 && <Icon name="chevron-forward" size={16} />}
                    </View>
                  </Touchable>
                ))}
              </Columns>
              <AppText variant="caption">{explanation}</AppText>
            </>
          ) : (
            <InlineMessage
              tone="info"
              icon="lock-closed-outline"
              message="Lenses show only the people below you. Go back to your own team to see this one."
            />
          )
        }
      </QueryContent>
    </View>
  );
}
