import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { LISTBOX_PROPS } from '@/constants/accessibility';

const MAX_UNSCROLLED_OPTION_COUNT = 5;

export interface OptionDescription {
  title: string;
  /** Distinguishes options with the same title. */
  subtitle?: string;
  leading?: ReactNode;
}

interface TypeAheadListProps {
  listId: string;
  options: OptionDescription[];
  activeIndex: number;
  /** Shown in place of an empty list. */
  emptyMessage: string;
  floating: boolean;
  onSelect: (index: number) => void;
}

export function getOptionId(listId: string, index: number): string {
  return `${listId}-${index}`;
}

export function TypeAheadList({
  listId,
  options,
  activeIndex,
  emptyMessage,
  floating,
  onSelect,
}: TypeAheadListProps): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    for (const id of [listId, getOptionId(listId, activeIndex)]) {
      document.getElementById(id)?.scrollIntoView({ block: 'nearest' });
    }
  }, [listId, activeIndex, options.length]);

  // Android sends a scroll view no touches outside its parent's bounds, although presses work there.
  const isScrollable = !floating || Platform.OS !== 'android';
  const shownOptions = isScrollable ? options : options.slice(0, MAX_UNSCROLLED_OPTION_COUNT);

  return (
    <View
      // The input keeps the focus, because its blur would close the list before the click arrives.
      onMouseDown={(event) => event.preventDefault()}
      className={`mt-1.5 rounded-control border border-border bg-card p-1 ${floating ? 'absolute inset-x-0 top-full min-w-72 shadow-lg' : ''}`}
    >
      {options.length === 0 ? (
        <AppText role="status" color="muted" className="px-3 py-2.5">
          {emptyMessage}
        </AppText>
      ) : (
        <ScrollView
          id={listId}
          {...LISTBOX_PROPS}
          aria-label="Suggestions"
          tabIndex={-1}
          nestedScrollEnabled
          keyboardShouldPersistTaps="always"
          className={isScrollable ? 'max-h-60' : ''}
        >
          {shownOptions.map(({ title, subtitle, leading }, index) => (
            <Touchable
              key={index}
              id={getOptionId(listId, index)}
              role="option"
              aria-selected={index === activeIndex}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              className={`flex-row items-center gap-3 rounded-chip px-3 py-2 ${index === activeIndex ? 'bg-primary-tint' : 'bg-card'}`}
            >
              {leading}
              <View className="flex-1">
                <AppText variant="label">{title}</AppText>
                {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
