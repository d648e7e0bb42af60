import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { useLayout } from '@/hooks/useLayout';
import { BrandPanel } from './BrandPanel';

// Space between the focused field and the keyboard, for the field's error and the submit button.
const KEYBOARD_CLEARANCE = 140;

interface SignInLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The frame of every signed-out screen: the brand panel beside or above a form. */
export function SignInLayout({ title, description, children }: SignInLayoutProps): ReactElement {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const formClasses = {
    phone: 'px-2 pb-4 pt-7',
    tabletPortrait: 'grow justify-center p-10',
    tabletLandscape: 'flex-1 justify-center p-10',
  }[layout];

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View className={`grow p-3 ${layout === 'tabletLandscape' ? 'flex-row' : 'flex-col'}`}>
          <BrandPanel layout={layout} />
          <View className={`items-center ${formClasses}`}>
            <View className="w-full max-w-[25rem] gap-4">
              <View className="mb-2 gap-1.5">
                <AppText variant={layout === 'phone' ? 'title' : 'display'} role="heading" aria-level={1}>
                  {title}
                </AppText>
                <AppText color="muted">{description}</AppText>
              </View>
              {children}
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
