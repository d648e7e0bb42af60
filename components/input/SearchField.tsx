import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (query: string) => void;
  initialQuery?: string;
  className?: string;
}

export function SearchField({
  label,
  onSearch,
  initialQuery = '',
  className,
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialQuery);
  useDebouncedSearch(text, onSearch);

  function clearText(): void {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      label={label}
      hideLabel
      placeholder={label}
      icon="search-outline"
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text ? <IconButton icon="close" label="Clear search" color="muted" onPress={clearText} /> : null
      }
      className={className}
    />
  );
}
