import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader, type SectionHeaderProps } from '@/components/SectionHeader';
import { KeyboardCollapsible } from './KeyboardCollapsible';
import { PaneScrollView } from './PaneScrollView';

// With less above the keyboard, as on a phone in landscape, the header and footer leave no room for a field.
const MIN_VISIBLE_HEIGHT = 320;

export interface PaneContentProps extends Partial<SectionHeaderProps> {
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling content between a pinned header and footer: the inside of a Dialog or DetailPane. */
export function PaneContent({ title, subtitle, actions, footer, children }: PaneContentProps): ReactElement {
  return (
    <>
      {title ? (
        <KeyboardCollapsible minVisibleHeight={MIN_VISIBLE_HEIGHT}>
          <View className="px-5 pb-3 pt-5">
            <SectionHeader title={title} subtitle={subtitle} actions={actions} />
          </View>
        </KeyboardCollapsible>
      ) : null}
      <PaneScrollView className={`gap-4 px-5 pb-5 ${title ? 'pt-1' : 'pt-5'}`}>{children}</PaneScrollView>
      {footer ? (
        <KeyboardCollapsible minVisibleHeight={MIN_VISIBLE_HEIGHT}>
          <View className="border-t border-border px-5 py-4">{footer}</View>
        </KeyboardCollapsible>
      ) : null}
    </>
  );
}
