import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Pill } from '@/components/Pill';
import { SectionHeader } from '@/components/SectionHeader';
import { CurrentPay } from './CurrentPay';
import { LatestRating } from './LatestRating';

/** Fetches and shows nothing until asked, and hides again when the screen or the app is left. */
export function PayAndRatingCard({ workerId }: { workerId: string }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', () => setIsRevealed(false));
      return () => {
        subscription.remove();
        setIsRevealed(false);
      };
    }, []),
  );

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
      {isRevealed && (
        <>
          <CurrentPay workerId={workerId} />
          <Divider />
          <LatestRating workerId={workerId} />
        </>
      )}
    </Card>
  );
}
