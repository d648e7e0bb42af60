import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader, type SectionHeaderProps } from '@/components/SectionHeader';
import { ScrollToEndContext } from '@/context/ScrollToEndContext';
import { PaneScrollView } from './PaneScrollView';
import { usePinnedBars } from './usePinnedBars';

export interface PaneContentProps extends Partial<SectionHeaderProps> {
  footer?: ReactNode;
  children: ReactNode;
}

/** The inside of a Dialog or DetailPane: scrolling content, with a header and footer that are pinned if they fit. */
export function PaneContent({ title, subtitle, actions, footer, children }: PaneContentProps): ReactElement {
  const { isPinned, onViewportLayout } = usePinnedBars();
  const headerBar = title ? (
    <View className="px-5 pb-3 pt-5">
      <SectionHeader title={title} subtitle={subtitle} actions={actions} />
    </View>
  ) : null;
  const footerBar = footer ? <View className="border-t border-border px-5 py-4">{footer}</View> : null;

  return (
    // A dialog's pinned footer must not scroll the pane that renders the dialog.
    <ScrollToEndContext value={null}>
      {isPinned && headerBar}
      <PaneScrollView onLayout={onViewportLayout}>
        {!isPinned && headerBar}
        <View className={`gap-4 px-5 pb-5 ${title ? 'pt-1' : 'pt-5'}`}>{children}</View>
        {!isPinned && footerBar}
      </PaneScrollView>
      {isPinned && footerBar}
    </ScrollToEndContext>
  );
}
