import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEARCH_LENGTH } from '@investor-network/contract/feed-filter';
import { space } from '@investor-network/design-tokens';
import { SearchField } from './form/Field';

const PAUSE_MS = 300;

interface SearchBarProps {
  label: string;
  search: string;
  onSearch: (search: string) => void;
}

/** Searches when the typing pauses. */
export function SearchBar({ label, search, onSearch }: SearchBarProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const [applied, setApplied] = useState(search);
  // A search that was changed from outside, as by Reset, replaces what was typed.
  if (search !== applied) {
    setApplied(search);
    if (search !== draft?.trim()) setDraft(null);
  }

  const send = useEffectEvent((words: string) => words !== search && onSearch(words));
  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => send(draft.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return (
    <View style={styles.bar}>
      <SearchField
        label={label}
        value={draft ?? search}
        onChangeText={setDraft}
        maxLength={SEARCH_LENGTH.max}
        autoFocus={search === ''}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.gutter, paddingTop: space.md } });
