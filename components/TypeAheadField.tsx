import { useId, useState, type KeyboardEvent, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, Platform, View, type TextInputKeyPressEvent } from 'react-native';
import type { FieldProps } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { getOptionId, TypeAheadList, type OptionDescription } from '@/components/TypeAheadList';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { usePalette } from '@/hooks/usePalette';

const NO_ACTIVE_INDEX = -1;

// react-native-web applies `selectTextOnFocus` after a timeout, which overwrites text typed before it.
const SELECT_ON_FOCUS_PROPS: Pick<TextFieldProps, 'onFocus' | 'selectTextOnFocus'> =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => target instanceof HTMLInputElement && target.select() }
    : { selectTextOnFocus: true };

export interface TypeAheadFieldProps<Item>
  extends FieldProps, Pick<TextFieldProps, 'placeholder' | 'autoFocus' | 'ref'> {
  value: Item | null;
  onChange: (item: Item | null) => void;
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

export function TypeAheadField<Item>({
  value,
  onChange,
  onBlur,
  onSearch,
  options,
  loading = false,
  searchError,
  describeOption,
  floating = false,
  placeholder = 'Type to search',
  className = '',
  ...fieldProps
}: TypeAheadFieldProps<Item>): ReactElement {
  const palette = usePalette();
  const listId = useId();
  const [isOpen, setIsOpen] = useState(false);
  // Null while the input shows the title of `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [activeIndex, setActiveIndex] = useState(NO_ACTIVE_INDEX);
  const isSearching = useDebouncedSearch(typedText ?? '', onSearch) || loading;
  const shownOptions = isOpen && !searchError ? options : [];
  const isExpanded = shownOptions.length > 0;

  function closeList(): void {
    setIsOpen(false);
    setTypedText(null);
    setActiveIndex(NO_ACTIVE_INDEX);
  }

  function selectOption(index: number): void {
    const item = shownOptions[index];
    if (item === undefined) return;
    closeList();
    onChange(item);
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }

  function handleChangeText(text: string): void {
    setIsOpen(true);
    setTypedText(text);
    setActiveIndex(text ? 0 : NO_ACTIVE_INDEX);
    if (!text && value !== null) onChange(null);
  }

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

  const clearButton = value !== null && !fieldProps.disabled && (
    <IconButton
      icon="close"
      label={`Clear ${fieldProps.label}`}
      color="muted"
      onPress={() => onChange(null)}
    />
  );

  return (
    <View onKeyUp={closeOnEscape} className={`${floating ? 'z-10' : ''} ${className}`}>
      <TextField
        {...fieldProps}
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={isExpanded}
        aria-controls={isExpanded ? listId : undefined}
        aria-activedescendant={activeIndex in shownOptions ? getOptionId(listId, activeIndex) : undefined}
        icon="search-outline"
        placeholder={placeholder}
        value={typedText ?? (value === null ? '' : describeOption(value).title)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...SELECT_ON_FOCUS_PROPS}
        blurOnSubmit={false}
        onChangeText={handleChangeText}
        onKeyPress={handleKeyPress}
        onPressIn={() => setIsOpen(!fieldProps.disabled)}
        onMouseDown={() => setIsOpen(!fieldProps.disabled)}
        onSubmitEditing={() => {
          // The options may still belong to an earlier query.
          if (!isSearching) selectOption(activeIndex);
        }}
        onBlur={() => {
          closeList();
          onBlur?.();
        }}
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
          options={shownOptions.map(describeOption)}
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
