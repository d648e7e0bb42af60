import { useCallback, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, ScrollView, TextInput, View, type ViewProps } from 'react-native';
import { ScrollToEndContext } from '@/context/ScrollToEndContext';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import { getInputScrollOffset } from '@/utils/inputScrollOffset';

/**
 * Keeps the focused input in view while the keyboard shrinks the pane. KeyboardAwareScrollView cannot do that:
 * it assumes a scroll view that stays in place under the keyboard.
 */
export function PaneScrollView({
  onLayout,
  children,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>): ReactElement {
  const scrollViewProps = useScrollViewProps();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ y: 0, height: 0 });
  const hasFocus = useRef(false);
  const scrollToEnd = useCallback(() => scrollViewRef.current?.scrollToEnd({ animated: false }), []);

  function scrollToFocusedInput(): void {
    if (!hasFocus.current || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      scrollViewRef.current?.scrollTo({
        y: getInputScrollOffset({ y, height }, viewport.current),
        animated: false,
      });
    });
  }

  const focusProps: ViewProps = {
    onFocus: (event) => {
      // The event would bubble from a dialog to the pane that renders it.
      event.stopPropagation();
      hasFocus.current = true;
      scrollToFocusedInput();
    },
    onBlur: () => {
      hasFocus.current = false;
    },
  };

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewport.current.y = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        scrollViewProps.onLayout?.(event);
        onLayout?.(event);
        viewport.current.height = event.nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      className="web:-outline-offset-2"
    >
      <View
        ref={contentRef}
        // A browser scrolls to the focused input on its own.
        {...(Platform.OS !== 'web' && { ...focusProps, onLayout: scrollToFocusedInput })}
      >
        <ScrollToEndContext value={scrollToEnd}>{children}</ScrollToEndContext>
      </View>
    </ScrollView>
  );
}
