import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import type { LensView } from '@/domain/api/lenses';
import { LENS_BAND_LABELS } from '@/domain/rules/lenses';
import { usePalette } from '@/hooks/usePalette';
import { formatNumber } from '@/utils/formatNumbers';
import { BandDot } from './BandDot';
import { CenterHeading } from './CenterHeading';
import type { CenterPaneProps } from './CenterPane';
import { DialText } from './DialText';
import { HighlightSummary } from './HighlightSummary';
import { describeEmptyLegend } from './LensLegend';

/** At a fixed size like the dial that it explains. The expanded pane has the legend at the user's text size. */
function CompactLegend({ query }: { query: UseQueryResult<LensView> }): ReactElement {
  const palette = usePalette();
  const message = describeEmptyLegend(query);
  const bands = query.data?.legend?.filter(({ count }) => count > 0);
  return (
    <View role="status" className="flex-1 flex-row flex-wrap gap-x-3">
      {message ? (
        <AppText variant="caption" className="shrink">
          {message}
        </AppText>
      ) : null}
      {bands?.map(({ band, count }) => (
        <View key={band} className="flex-row items-center gap-1.5">
          <BandDot band={band} />
          <DialText fontSize={12} color={palette.muted}>
            {LENS_BAND_LABELS[band]}
          </DialText>
          <DialText weight="medium" fontSize={12} color={palette.foreground}>
            {formatNumber(count)}
          </DialText>
        </View>
      ))}
    </View>
  );
}

/** The collapsed CenterPane of a phone. */
export function CenterBar({
  view,
  mode: { lens, highlight },
  overlay: { lensQuery, matchesQuery },
  onExpand,
}: CenterPaneProps & { onExpand: () => void }): ReactElement {
  return (
    <View className="gap-2 px-4 py-2">
      {highlight && <HighlightSummary label={highlight.label} query={matchesQuery} />}
      <View className="flex-row items-center gap-3">
        {lens ? <CompactLegend query={lensQuery} /> : <CenterHeading view={view} variant="compact" />}
        {lens && lensQuery.isError && (
          <IconButton icon="refresh-outline" label="Retry" onPress={lensQuery.refetch} />
        )}
        <Pill label="Details" aria-expanded={false} onPress={onExpand} />
      </View>
    </View>
  );
}
