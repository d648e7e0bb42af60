import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { Rating } from '@/domain/api/ratings';
import { describeScores, getCellName, SCORES } from '@/utils/ratingLabels';

/** The talent grid in miniature: performance runs to the right, and potential upwards. */
function RatingGrid({ rating }: { rating: Rating }): ReactElement {
  return (
    <View aria-hidden className="flex-col-reverse gap-1">
      {SCORES.map((potential) => (
        <View key={potential} className="flex-row gap-1">
          {SCORES.map((performance) => {
            const isRated = performance === rating.performance && potential === rating.potential;
            return (
              <View
                key={performance}
                className={`h-5 w-5 rounded-md ${isRated ? 'bg-primary' : 'bg-primary-tint'}`}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

export function LatestRating({ rating }: { rating: Rating | undefined }): ReactElement {
  if (!rating) return <AppText color="muted">Not rated yet</AppText>;
  return (
    <View className="flex-row items-center gap-4">
      <RatingGrid rating={rating} />
      <View className="flex-1">
        <AppText variant="caption">{`Talent rating ${rating.period}`}</AppText>
        <AppText variant="rowTitle">{getCellName(rating.performance, rating.potential)}</AppText>
        <AppText variant="caption">{describeScores(rating.performance, rating.potential)}</AppText>
      </View>
    </View>
  );
}
