import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalCoverContext } from '@/context/ModalCoverContext';
import { useIsAppBlurred } from '@/hooks/session/useAppSwitcherCover';
import { useFocusReturn } from '@/hooks/useBrowserFocus';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useLayout } from '@/hooks/useLayout';
import { detectDoubleTap } from '@/lib/doubleTap';

const ANIMATION_MS = 200;
// The animation library replaces a duration of 0 with its default of one second.
const REDUCED_ANIMATION_MS = 1;
const WINDOW_MARGIN = 24;
const TABLET_WIDTH_CLASSES = { small: 'max-w-md', medium: 'max-w-xl', large: 'max-w-3xl' };

export type DialogSize = keyof typeof TABLET_WIDTH_CLASSES;

interface ModalFrameProps extends PropsWithChildren {
  visible: boolean;
  label: string;
  size: DialogSize;
  /** Called for Escape, Android's back button and a tap on the backdrop. */
  onRequestClose: () => void;
}

function ModalSurface({ size, children }: PropsWithChildren<{ size: DialogSize }>): ReactElement {
  const insets = useSafeAreaInsets();
  const isSheet = useLayout() === 'phone';
  const isAppBlurred = useIsAppBlurred();
  useFocusReturn();
  const shapeClasses = isSheet
    ? 'rounded-t-dialog border-t'
    : `w-11/12 self-center rounded-dialog border ${TABLET_WIDTH_CLASSES[size]}`;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: isSheet ? 'flex-end' : 'center' }}
    >
      <View
        className={`shrink overflow-hidden border-border bg-card ${shapeClasses}`}
        style={{
          marginTop: insets.top + WINDOW_MARGIN,
          marginBottom: isSheet ? 0 : insets.bottom + WINDOW_MARGIN,
          paddingBottom: isSheet ? insets.bottom : 0,
          opacity: isAppBlurred ? 0 : 1,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on phones and a centered panel on tablets. */
export function ModalFrame({
  visible,
  label,
  size,
  onRequestClose,
  children,
}: ModalFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isSheet = useLayout() === 'phone';
  const duration = useReducedMotion() ? REDUCED_ANIMATION_MS : ANIMATION_MS;
  const isScreenVisible = useIsScreenVisible();
  const [isCovered, setIsCovered] = useState(false);

  function handleBackdropRelease(event: GestureResponderEvent): void {
    // Stops a browser from following the touch with a click on the page below.
    event.preventDefault();
    if (!detectDoubleTap(event)) onRequestClose();
  }

  return (
    <Modal
      // The browser's Back button can hide the dialog's screen, which stays mounted.
      isVisible={visible && isScreenVisible}
      aria-label={label}
      // react-native-web removes the role of a covered modal but leaves it exposed to screen readers.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onBackButtonPress={onRequestClose}
      onAccessibilityEscape={onRequestClose}
      // The default backdrop is an unlabelled tab stop in browsers.
      customBackdrop={
        <View
          className="flex-1 bg-backdrop"
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleBackdropRelease}
        />
      }
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={{ margin: 0 }}
    >
      <ModalCoverContext value={setIsCovered}>
        <ModalSurface size={size}>{children}</ModalSurface>
      </ModalCoverContext>
    </Modal>
  );
}
