import { useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import { FORMATS, type Format, type Selection } from './formatting';

/** Ties the toolbar to an input. The selection is set only just after a button, since setting it while typing makes it jump. */
export function useFormatting(text: string, onChangeText: (text: string) => void) {
  const ref = useRef<TextInput>(null);
  const current = useRef<Selection>(undefined);
  const [selection, setSelection] = useState<Selection>();
  return {
    inputProps: {
      ref,
      value: text,
      selection,
      onChangeText(typed: string) {
        setSelection(undefined);
        onChangeText(typed);
      },
      onSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent) {
        current.current = nativeEvent.selection;
        setSelection(undefined);
      },
    },
    format: (format: Format) => {
      const edit = FORMATS[format]({
        text,
        selection: current.current ?? { start: text.length, end: text.length },
      });
      ref.current?.focus();
      current.current = edit.selection;
      setSelection(edit.selection);
      onChangeText(edit.text);
    },
  };
}
