import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useFocusAfterUncovering } from '@/hooks/useBrowserFocus';
import { useLayout } from '@/hooks/useLayout';

const TABLET_WIDTH_CLASSES = {
  list: { list: 'w-[44%] max-w-[400px]', detail: 'flex-1' },
  detail: { list: 'flex-1', detail: 'w-[46%] max-w-[340px]' },
};

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is open. */
  detail: ReactNode;
  /** Fills the detail's card on tablets while nothing is open, usually an EmptyState. False hides the card. */
  placeholder: ReactNode;
  /** Called on phones by the back link and by Android's back button. */
  onCloseDetail: () => void;
  backLabel?: string;
  narrowSide?: keyof typeof TABLET_WIDTH_CLASSES;
}

/** Both sides stay mounted when the layout changes, so scroll positions and typed text survive. */
export function SplitView({
  list,
  detail,
  placeholder,
  onCloseDetail,
  backLabel = 'Back to list',
  narrowSide = 'list',
}: SplitViewProps): ReactElement {
  const isPhone = useLayout() === 'phone';
  const isListCovered = isPhone && Boolean(detail);
  const widthClasses = TABLET_WIDTH_CLASSES[narrowSide];
  useAndroidBack(isListCovered, onCloseDetail);
  const listRef = useFocusAfterUncovering(isListCovered);

  // The list's search field would keep the keyboard open over the detail.
  useLayoutEffect(() => {
    if (isListCovered && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isListCovered]);

  return (
    <View className="flex-1 flex-row gap-4">
      <View
        ref={listRef}
        aria-hidden={isListCovered}
        className={`gap-3 ${isPhone ? 'flex-1' : widthClasses.list} ${isListCovered ? 'opacity-0 web:invisible' : ''}`}
      >
        {list}
      </View>
      {detail ? (
        <View className={`bg-page ${isPhone ? 'absolute inset-0' : widthClasses.detail}`}>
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
        !isPhone && placeholder && <Card className={widthClasses.detail}>{placeholder}</Card>
      )}
    </View>
  );
}
