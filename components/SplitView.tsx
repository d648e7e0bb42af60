import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useLayout } from '@/hooks/useLayout';

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is open. */
  detail: ReactNode;
  /** Fills the detail's card on tablets while nothing is open, usually an EmptyState. */
  placeholder: ReactNode;
  /** Called on phones by the back link and by Android's back button. */
  onCloseDetail: () => void;
  backLabel?: string;
}

/** Both sides stay mounted when the layout changes, so scroll positions and typed text survive. */
export function SplitView({
  list,
  detail,
  placeholder,
  onCloseDetail,
  backLabel = 'Back to list',
}: SplitViewProps): ReactElement {
  const isPhone = useLayout() === 'phone';
  const isListCovered = isPhone && Boolean(detail);

  useFocusEffect(
    useCallback(() => {
      if (!isListCovered || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCloseDetail();
        return true;
      });
      return () => subscription.remove();
    }, [isListCovered, onCloseDetail]),
  );

  return (
    <View className="flex-1 flex-row gap-4">
      <View
        aria-hidden={isListCovered}
        className={`gap-3 ${isPhone ? 'flex-1' : 'w-[44%] max-w-[400px]'} ${isListCovered ? 'opacity-0 web:invisible' : ''}`}
      >
        {list}
      </View>
      {detail ? (
        <View className={isPhone ? 'absolute inset-0 bg-page' : 'flex-1 bg-page'}>
          {isPhone && (
            <Button
              variant="link"
              icon="arrow-back"
              label={backLabel}
              onPress={onCloseDetail}
              className="self-start"
            />
          )}
          {detail}
        </View>
      ) : (
        !isPhone && <Card className="flex-1">{placeholder}</Card>
      )}
    </View>
  );
}
