import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { characterCount } from '@investor-network/contract/fields';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { IconButton } from './Button';
import { Counter, WritingArea } from './WritingArea';

interface SendBoxProps {
  label: string;
  sendLabel: string;
  value: string;
  limit: number;
  readOnly: boolean;
  canSend: boolean;
  onChange: (value: string) => void;
  onSend: () => unknown;
  /** In a browser with a keyboard, Enter sends and Shift+Enter starts a line. */
  sendsOnEnter?: boolean;
  /** A button before the input. */
  leading?: ReactNode;
  /** Above the input. */
  children?: ReactNode;
}

function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent) {
  if (Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches) return false;
  const { key, shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing;
}

/** An input with its Send button, for the foot of a screen. */
export function SendBox(props: SendBoxProps) {
  const { label, sendLabel, value, limit, readOnly, canSend, onChange, onSend, leading, children } = props;
  const length = characterCount(value);
  const sendOnEnter = (event: TextInputKeyPressEvent) => {
    if (!props.sendsOnEnter || !isPlainEnter(event)) return;
    event.preventDefault();
    if (canSend) onSend();
  };
  return (
    <View style={styles.box}>
      {children}
      <View style={styles.line}>
        {leading}
        <WritingArea
          aria-label={label}
          placeholder={label}
          value={value}
          readOnly={readOnly}
          onChangeText={onChange}
          onKeyPress={sendOnEnter}
          style={styles.input}
        />
        <IconButton
          icon="arrow-upward"
          size="medium"
          tone="page"
          label={sendLabel}
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
      {length > 0.9 * limit && <Counter length={length} limit={limit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  send: { borderRadius: radii.round, backgroundColor: colors.accent },
});
