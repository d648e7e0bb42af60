import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface BreadcrumbsProps {
  label: string;
  /** The name of the first step, whose id is undefined. */
  rootName: string;
  /** The steps below the root. The last one is the current step. */
  path: { id: string; name: string }[];
  onSelect: (id: string | undefined) => void;
}

/** A long path scrolls, and opens at its end. */
export function Breadcrumbs({ label, rootName, path, onSelect }: BreadcrumbsProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const ancestors = [{ id: undefined, name: rootName }, ...path].slice(0, -1);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      <View role="group" aria-label={label} className="min-h-target flex-row items-center gap-1.5">
        {ancestors.map(({ id, name }) => (
          <Fragment key={id ?? 'root'}>
            <Touchable
              role="link"
              onPress={() => onSelect(id)}
              className="justify-center rounded web:-outline-offset-2"
            >
              <AppText variant="caption" numberOfLines={1} className="max-w-[11rem]">
                {name}
              </AppText>
            </Touchable>
            <Icon name="chevron-forward" color="muted" size={12} />
          </Fragment>
        ))}
        <AppText
          variant="captionStrong"
          aria-current="page"
          aria-live="polite"
          numberOfLines={1}
          className="max-w-[11rem]"
        >
          {path.at(-1)?.name ?? rootName}
        </AppText>
      </View>
    </ScrollView>
  );
}
