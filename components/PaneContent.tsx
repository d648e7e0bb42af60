import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SectionHeader, type SectionHeaderProps } from '@/components/SectionHeader';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';

export interface PaneContentProps extends Partial<SectionHeaderProps> {
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling content between a pinned header and footer: the inside of a Dialog or DetailPane. */
export function PaneContent({ title, subtitle, actions, footer, children }: PaneContentProps): ReactElement {
  const scrollViewProps = useScrollViewProps();
  return (
    <>
      {title ? (
        <View className="px-5 pb-3 pt-5">
          <SectionHeader title={title} subtitle={subtitle} actions={actions} />
        </View>
      ) : null}
      <ScrollView {...scrollViewProps} className="web:-outline-offset-2">
        <View className={`gap-4 px-5 pb-5 ${title ? 'pt-1' : 'pt-5'}`}>{children}</View>
      </ScrollView>
      {footer ? <View className="border-t border-border px-5 py-4">{footer}</View> : null}
    </>
  );
}
