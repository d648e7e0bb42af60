import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { FIGURE_EXPLANATIONS, type AnalyticsPanel } from '@/domain/rules/analytics';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import { setOpenAnalyticsDialog } from '@/store/analyticsDialog';

export const FIGURE_GUIDE_TITLE = 'How these figures are counted';

// A chart has its explanation in its own card.
const TILE_EXPLANATIONS: Record<AnalyticsPanel, Record<string, string>> = {
  workforce: {
    Headcount: FIGURE_EXPLANATIONS.headcount,
    'Net change': FIGURE_EXPLANATIONS.netChange,
    Turnover: FIGURE_EXPLANATIONS.turnover,
    'Average span': FIGURE_EXPLANATIONS.averageSpan,
    'Open positions': FIGURE_EXPLANATIONS.openPositions,
  },
  compensation: {
    'Workers paid': FIGURE_EXPLANATIONS.paidCount,
    'Median salary': FIGURE_EXPLANATIONS.medianSalary,
    'Median compa-ratio': FIGURE_EXPLANATIONS.medianCompaRatio,
    'No pay record': FIGURE_EXPLANATIONS.noRecord,
  },
  talent: { Rated: FIGURE_EXPLANATIONS.talentGrid, 'Not rated': FIGURE_EXPLANATIONS.unrated },
};

interface FigureGuideProps {
  panel: AnalyticsPanel;
}

export function TileExplanations({ panel }: FigureGuideProps): ReactElement {
  return (
    <View className="gap-3">
      {Object.entries(TILE_EXPLANATIONS[panel]).map(([label, explanation]) => (
        <View key={label} accessible>
          <AppText variant="captionStrong">{label}</AppText>
          <AppText variant="caption">{explanation}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Fills the side pane while no list is open. */
export function FigureGuidePane({ panel }: FigureGuideProps): ReactElement {
  const scrollViewProps = useScrollViewProps();
  return (
    <ScrollView {...scrollViewProps} contentContainerClassName="grow gap-4">
      <EmptyState
        icon="people-outline"
        title="See who is behind a figure"
        message="Tap any number, bar or cell."
      />
      <Divider />
      <TileExplanations panel={panel} />
    </ScrollView>
  );
}

export function FigureGuideLink(): ReactElement {
  return (
    <Button
      variant="link"
      icon="information-circle-outline"
      label={FIGURE_GUIDE_TITLE}
      className="max-w-full self-center"
      onPress={() => setOpenAnalyticsDialog('figureGuide')}
    />
  );
}
