import { useEffect, useEffectEvent, useId, useState, type KeyboardEvent, type ReactElement } from 'react';
import {
  ActivityIndicator,
  Keyboard,
  Platform,
  View,
  type FocusEvent,
  type TextInputKeyPressEvent,
} from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useDeferredBlur } from '@/hooks/useDeferredBlur';
import { usePalette } from '@/hooks/usePalette';
import type { FieldProps } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';
import { getOptionId, TypeAheadList, type OptionDescription } from './TypeAheadList';

const NO_ACTIVE_INDEX = -1;

export interface TypeAheadFieldProps<Item>
  extends FieldProps, Pick<TextFieldProps, 'placeholder' | 'autoFocus' | 'ref'> {
  value: Item | null;
  onChange: (item: Item | null) => void;
  /** Text that has not become a choice yet. While it is empty, the input shows the title of `value`. */
  typedText: string;
  onChangeText: (typedText: string) => void;
  onBlur?: () => void;
  /** Receives the trimmed text once typing pauses. The query starts empty. */
  onSearch: (query: string) => void;
  options: readonly Item[];
  /** True until `options` hold the results of the last query. */
  loading?: boolean;
  searchError?: string;
  describeOption: (item: Item) => OptionDescription;
  /** Lays the list over the content below, for a search bar outside any scroll view or dialog. */
  floating?: boolean;
}

/** The index of the only option, or of the only one whose title is `text`. Otherwise -1. */
function findUnambiguousIndex(options: OptionDescription[], text: string): number {
  if (options.length === 1) return 0;
  const titles = options.map(({ title }) => title.toLowerCase());
  const typedTitle = text.trim().toLowerCase();
  const index = titles.indexOf(typedTitle);
  return index === titles.lastIndexOf(typedTitle) ? index : -1;
}

/** Typed text is never dropped: on blur it becomes its only match, or stays with an error. */
export function TypeAheadField<Item>({
  value,
  onChange,
  typedText,
  onChangeText,
  onBlur,
  onSearch,
  options,
  loading = false,
  searchError,
  describeOption,
  floating = false,
  placeholder = 'Type to search',
  className = '',
  error,
  ...fieldProps
}: TypeAheadFieldProps<Item>): ReactElement {
  const palette = usePalette();
  const listId = useId();
  const [isOpen, setIsOpen] = useState(false);
  // The user pressed Enter or left the field, possibly before the search had finished.
  const [isTextCommitted, setIsTextCommitted] = useState(false);
  const [activeIndex, setActiveIndex] = useState(NO_ACTIVE_INDEX);
  const isSearching = (useDebouncedSearch(typedText, onSearch) || loading) && !searchError;
  const matches = searchError ? [] : options.map(describeOption);
  const isExpanded = isOpen && matches.length > 0;
  const hasUnresolvedText = isTextCommitted && typedText !== '' && !isSearching;
  const resolvedItem = hasUnresolvedText ? options[findUnambiguousIndex(matches, typedText)] : undefined;

  function closeList(): void {
    setIsOpen(false);
    setActiveIndex(NO_ACTIVE_INDEX);
  }

  function changeValue(item: Item | null): void {
    onChangeText('');
    onChange(item);
  }

  function selectOption(index: number): void {
    const item = options[index];
    if (item === undefined) return;
    closeList();
    changeValue(item);
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }

  if (resolvedItem !== undefined && isOpen) closeList();
  const reportResolvedItem = useEffectEvent(changeValue);
  useEffect(() => {
    if (resolvedItem !== undefined) reportResolvedItem(resolvedItem);
  }, [resolvedItem]);

  function handleChangeText(text: string): void {
    const isBlank = text.trim() === '';
    setIsOpen(true);
    setIsTextCommitted(false);
    setActiveIndex(isBlank ? NO_ACTIVE_INDEX : 0);
    if (isBlank) changeValue(null);
    else onChangeText(text);
  }

  function handleSubmit(): void {
    if (isExpanded && !isSearching) selectOption(activeIndex);
    else setIsTextCommitted(true);
  }

  function handleFocus({ target }: FocusEvent): void {
    // react-native-web applies `selectTextOnFocus` after a timeout, which overwrites text typed before it.
    if (Platform.OS === 'web' && target instanceof HTMLInputElement) target.select();
    if (typedText) handleChangeText(typedText);
  }

  const handleBlur = useDeferredBlur(() => {
    closeList();
    setIsTextCommitted(true);
    onBlur?.();
  });

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    setIsOpen(true);
    const nextIndex = activeIndex + (key === 'ArrowDown' ? 1 : -1);
    setActiveIndex(Math.max(0, Math.min(nextIndex, options.length - 1)));
  }

  // A surrounding dialog closes on the same event, unless it stops here.
  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || !isOpen) return;
    event.stopPropagation();
    closeList();
  }

  const unresolvedMessage =
    matches.length > 0
      ? 'Several match. Choose one from the list'
      : 'Nothing matches. Change or clear the text';
  const showsUnresolvedMessage = hasUnresolvedText && resolvedItem === undefined && !isOpen;
  const clearButton = (value !== null || typedText !== '') && !fieldProps.disabled && (
    <IconButton
      icon="close"
      label={`Clear ${fieldProps.label}`}
      color="muted"
      // With a keyboard, deleting the text does the same.
      tabIndex={-1}
      onPress={() => changeValue(null)}
    />
  );

  return (
    <View onKeyUp={closeOnEscape} className={`${floating ? 'z-10' : ''} ${className}`}>
      <TextField
        {...fieldProps}
        error={showsUnresolvedMessage ? (searchError ?? unresolvedMessage) : error}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={isExpanded}
        aria-controls={isExpanded ? listId : undefined}
        aria-activedescendant={
          isOpen && activeIndex in matches ? getOptionId(listId, activeIndex) : undefined
        }
        icon="search-outline"
        placeholder={placeholder}
        value={typedText || (value === null ? '' : describeOption(value).title)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={Platform.OS !== 'web'}
        enterKeyHint={isOpen ? 'search' : undefined}
        blurOnSubmit={false}
        onChangeText={handleChangeText}
        onKeyPress={handleKeyPress}
        onPressIn={() => setIsOpen(!fieldProps.disabled)}
        onMouseDown={() => setIsOpen(!fieldProps.disabled)}
        onSubmitEditing={handleSubmit}
        onFocus={handleFocus}
        onBlur={handleBlur}
        trailing={
          isOpen && isSearching ? (
            <ActivityIndicator aria-hidden color={palette.primary} className="px-3" />
          ) : (
            clearButton
          )
        }
      />
      {isOpen && (
        <TypeAheadList
          listId={listId}
          options={matches}
          activeIndex={activeIndex}
          emptyMessage={
            isSearching ? 'Searching…' : (searchError ?? (typedText ? 'No matches' : 'Type to search'))
          }
          floating={floating}
          onSelect={selectOption}
        />
      )}
    </View>
  );
}
