import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/layout/Screen';
import { SignedInWorkerContext } from '@/context/SignedInWorkerContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Replaces a screen that is unknown, forbidden or broken, and offers a way back. */
export function UnavailableScreen({ onRetry, ...content }: UnavailableScreenProps): ReactElement {
  const isSignedIn = useContext(SignedInWorkerContext) !== null;
  const isHome = useRoute().name === 'Home';
  const navigation = useNavigation();
  const { openTab } = useAppNavigation();

  return (
    <Screen>
      <EmptyState {...content} action={onRetry && { label: 'Try again', onPress: onRetry }}>
        {isSignedIn && !isHome && (
          <Button
            variant={onRetry ? 'outline' : 'primary'}
            label="Back to Home"
            onPress={() => openTab('Home')}
          />
        )}
        {!isSignedIn && navigation.canGoBack() && (
          <Button variant="outline" label="Back" onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Screen>
  );
}
