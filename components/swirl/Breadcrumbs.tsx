import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { SwirlView } from '@/domain/api/swirl';
import { formatFullName } from '@/domain/rules/names';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { CenterHandler } from '@/hooks/useSwirlNavigation';

interface BreadcrumbsProps {
  view: SwirlView | undefined;
  onCenter: CenterHandler;
}

/** The reporting line from the tenant to the center. A long line scrolls, and opens at its end. */
export function Breadcrumbs({ view, onCenter }: BreadcrumbsProps): ReactElement {
  const { tenant } = useSignedInWorker();
  const scrollRef = useRef<ScrollView>(null);
  const managers = view?.managers.map((manager) => ({ id: manager.id, name: formatFullName(manager) })) ?? [];
  const ancestors = view?.center ? [{ id: undefined, name: tenant.name }, ...managers] : [];
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      <View role="group" aria-label="Reporting line" className="min-h-target flex-row items-center gap-1.5">
        {ancestors.map(({ id, name }) => (
          <Fragment key={id ?? 'tenant'}>
            <Touchable
              role="link"
              onPress={() => onCenter(id)}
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
          {view?.center ? formatFullName(view.center) : tenant.name}
        </AppText>
      </View>
    </ScrollView>
  );
}
