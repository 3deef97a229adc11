import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { characterCount } from '@investor-network/contract/fields';
import { colors, fonts, radii, sizes, space, typeScale } from '@investor-network/design-tokens';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from '../Input';
import { isLargeText, layout } from '../layout';
import { Text } from '../Text';
import { useRevealableError } from './reveal-error';

/** The line under an input: its error or else its hint, and its counter. */
export function FieldNote({
  error,
  hint,
  counter,
  isOver,
}: {
  error?: string;
  hint?: string;
  counter?: string;
  isOver?: boolean;
}) {
  const ref = useRevealableError(Boolean(error));
  if (!error && !hint && !counter) return null;
  return (
    <View ref={ref} collapsable={false} style={styles.note}>
      <Text
        key={error ? 'error' : 'hint'}
        variant="caption"
        role={error ? 'alert' : undefined}
        tone={error ? 'danger' : 'faint'}
        style={styles.noteText}
      >
        {error ?? hint}
      </Text>
      {counter && (
        <Text variant="caption" tone={isOver ? 'danger' : 'faint'} style={styles.counter}>
          {counter}
        </Text>
      )}
    </View>
  );
}

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so a paste is never cut short. */
  limit?: number;
  /** Hides the text, with a button to show it. */
  password?: boolean;
  /** Inside the box, under the text. */
  toolbar?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  limit,
  password,
  toolbar,
  style,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const length = characterCount(input.value ?? '');
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="supporting" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          Boolean(toolbar) && styles.withToolbar,
          isFocused && styles.focused,
          Boolean(error) && styles.refused,
        ]}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...(password && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, !toolbar && layout.fill, input.multiline && styles.multiline, style]}
        />
        {password && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            size="medium"
            tone="faint"
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
        {toolbar}
      </View>
      <FieldNote
        error={error}
        hint={hint}
        counter={limit ? `${length.toLocaleString('en')} / ${limit.toLocaleString('en')}` : undefined}
        isOver={length > (limit ?? Infinity)}
      />
    </View>
  );
}

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <Icon name="search" size="medium" tone="faint" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        {...input}
        style={[styles.input, layout.fill, styles.searchInput]}
      />
      {input.value !== '' && (
        <IconButton
          icon="close"
          size="medium"
          tone="faint"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.box,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.raised,
  },
  withToolbar: { flexDirection: 'column', alignItems: 'stretch' },
  focused: { borderColor: colors.main },
  refused: { borderColor: colors.danger },
  input: {
    minHeight: sizes.control - 2,
    paddingHorizontal: space.lg,
    fontFamily: fonts.sans,
    fontSize: typeScale.body.fontSize,
    color: colors.main,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 140, paddingVertical: space.md, lineHeight: 24, textAlignVertical: 'top' },
  reveal: { marginRight: space.xs },
  note: { flexDirection: isLargeText ? 'column-reverse' : 'row', columnGap: space.md },
  noteText: { ...(!isLargeText && { flex: 1 }), fontSize: 13 },
  counter: { textAlign: 'right' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  searchInput: { minHeight: sizes.target, paddingHorizontal: space.sm },
});
