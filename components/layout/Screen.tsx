import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { useLayout } from '@/hooks/useLayout';
import { useRefresh, type RefreshHandler } from '@/hooks/useRefresh';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import { Collapsible } from './Collapsible';
import { KeyboardCollapsible } from './KeyboardCollapsible';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { usePinnedBars } from './usePinnedBars';

// Space between a focused field and the keyboard, for the footer and the field's error or suggestions.
const KEYBOARD_CLEARANCE = 160;
// Of the window's height. On a phone in landscape, more would scroll the field off the top.
const MAX_CLEARANCE_RATIO = 0.25;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when `children` fill the screen and scroll on their own, as a PagedList or SplitView does. */
  scroll?: boolean;
  /** Hides a pinned header. Unlike removing `title`, it leaves the dialogs of `actions` open. */
  hideHeader?: boolean;
  /** Adds a Refresh button in browsers, and pull-to-refresh on devices when `scroll` is true. */
  onRefresh?: RefreshHandler;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  scroll = true,
  hideHeader = false,
  onRefresh,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isPhone = useLayout() === 'phone';
  const windowHeight = useWindowDimensions().height;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const scrollViewProps = useScrollViewProps();
  const { isRefreshing, startRefresh, refreshControl } = useRefresh(onRefresh);
  const { isPinned: isFooterPinned, onViewportLayout } = usePinnedBars();

  const isBrowser = Platform.OS === 'web';
  const hasBottomTabBar = isPhone && tabBarHeight !== undefined;
  // A phone has no room for a pinned header, unless the header holds the way back.
  const isHeaderPinned = Boolean(title) && (!isPhone || !scroll || Boolean(headerProps.onBack));
  const contentClasses = `gap-4 ${isPhone ? 'p-4' : 'p-6'} ${isHeaderPinned && !hideHeader ? 'pt-1' : ''}`;
  const refreshButton = onRefresh && isBrowser && (
    <IconButton
      icon="refresh-outline"
      label="Refresh"
      color="muted"
      loading={isRefreshing}
      onPress={startRefresh}
    />
  );
  const header = title ? <ScreenHeader title={title} refreshButton={refreshButton} {...headerProps} /> : null;
  const footerBar = footer ? (
    <View className={`border-t border-border bg-page py-3 ${isPhone ? 'px-4' : 'px-6'}`}>{footer}</View>
  ) : null;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomTabBar ? 0 : insets.bottom,
      }}
    >
      {isHeaderPinned && (
        <KeyboardCollapsible>
          <Collapsible collapsed={hideHeader}>
            <View className={`pb-3 ${isPhone ? 'px-4 pt-4' : 'px-6 pt-6'}`}>{header}</View>
          </Collapsible>
        </KeyboardCollapsible>
      )}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            {...scrollViewProps}
            onLayout={(event) => {
              scrollViewProps.onLayout?.(event);
              onViewportLayout(event);
            }}
            bottomOffset={Math.min(KEYBOARD_CLEARANCE, windowHeight * MAX_CLEARANCE_RATIO)}
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
          >
            <View className={`grow ${contentClasses}`}>
              {!isHeaderPinned && header}
              {children}
            </View>
            {!isFooterPinned && footerBar}
          </KeyboardAwareScrollView>
          {isFooterPinned && footerBar && (
            <KeyboardStickyView offset={{ opened: hasBottomTabBar ? tabBarHeight : insets.bottom }}>
              {footerBar}
            </KeyboardStickyView>
          )}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
          <View className={`flex-1 ${contentClasses}`}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
