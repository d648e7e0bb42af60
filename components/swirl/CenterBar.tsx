import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { LENS_BAND_LABELS } from '@/domain/rules/lenses';
import { formatNumber } from '@/utils/formatNumbers';
import { BandDot } from './BandDot';
import { CenterHeading } from './CenterHeading';
import type { CenterPaneProps } from './CenterPane';
import { HighlightSummary } from './HighlightSummary';

/** The collapsed CenterPane of a phone. */
export function CenterBar({
  view,
  mode: { lens, highlight },
  overlay: { lensQuery, matchesQuery },
  onExpand,
}: CenterPaneProps & { onExpand: () => void }): ReactElement {
  const bands = lens && lensQuery.data?.legend?.filter(({ count }) => count > 0);
  return (
    <View className="gap-2 px-4 py-2">
      {highlight && <HighlightSummary label={highlight.label} query={matchesQuery} />}
      <View className="flex-row items-center gap-3">
        {bands?.length ? (
          <View className="flex-1 flex-row flex-wrap gap-x-3">
            {bands.map(({ band, count }) => (
              <View key={band} className="max-w-full flex-row items-center gap-1.5">
                <BandDot band={band} />
                <AppText variant="caption" numberOfLines={1} className="shrink">
                  {LENS_BAND_LABELS[band]}
                </AppText>
                <AppText variant="captionStrong" className="shrink-0">
                  {formatNumber(count)}
                </AppText>
              </View>
            ))}
          </View>
        ) : (
          <CenterHeading view={view} variant="compact" />
        )}
        <Pill label="Details" aria-expanded={false} onPress={onExpand} />
      </View>
    </View>
  );
}
