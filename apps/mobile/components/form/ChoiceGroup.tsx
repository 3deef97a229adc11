import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { layout } from '../layout';
import { SectionLabel } from '../Text';
import { Tile } from '../Tile';
import { FieldNote } from './Field';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** On chips. */
  count?: number;
  /** On tiles. */
  hint?: string;
  icon?: IconName;
}

export interface GroupProps<Value extends string> {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  look?: 'chips' | 'tiles';
  hint?: string;
  error?: string;
  /** Shows this many, and any chosen, before an "N more" chip. */
  collapseAfter?: number;
}

interface ListProps<Value extends string> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly Value[];
  isFull?: boolean;
  onPick: (value: Value) => void;
}

function Options<Value extends string>(props: ListProps<Value>) {
  const {
    label,
    hideLabel,
    options,
    look = 'chips',
    hint,
    error,
    collapseAfter = Infinity,
    role,
    chosen,
    isFull,
    onPick,
  } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = options.filter(
    ({ value }, position) => isExpanded || position < collapseAfter || chosen.includes(value),
  );
  const hiddenCount = options.length - shown.length;
  const Choice = look === 'chips' ? Chip : Tile;
  return (
    <View style={styles.group}>
      {!hideLabel && <SectionLabel>{label}</SectionLabel>}
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={look === 'chips' ? layout.wrap : styles.tiles}
      >
        {shown.map(({ value, ...option }) => {
          const selected = chosen.includes(value);
          return (
            <Choice
              key={value}
              {...option}
              role={role}
              selected={selected}
              disabled={isFull && !selected}
              onPress={() => onPick(value)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Chip
            dropdown
            label={t('common.moreChoices', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

interface SingleChoiceProps<Value extends string> extends GroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the choice optional: called when the chosen one is pressed again. */
  onClear?: () => void;
}

export function SingleChoice<Value extends string>({
  value,
  onChange,
  onClear,
  ...group
}: SingleChoiceProps<Value>) {
  const pick = (picked: Value) => (picked === value ? onClear?.() : onChange(picked));
  return <Options {...group} role="radio" chosen={value ? [value] : []} onPick={pick} />;
}

interface MultipleChoiceProps<Value extends string> extends GroupProps<Value> {
  value: readonly Value[];
  onChange: (values: Value[]) => void;
  max?: number;
}

export function MultipleChoice<Value extends string>({
  value,
  onChange,
  max = Infinity,
  ...group
}: MultipleChoiceProps<Value>) {
  const toggle = (picked: Value) =>
    onChange(value.includes(picked) ? value.filter((other) => other !== picked) : [...value, picked]);
  return <Options {...group} role="checkbox" chosen={value} isFull={value.length >= max} onPick={toggle} />;
}

const styles = StyleSheet.create({ group: { gap: space.sm }, tiles: { gap: space.sm } });
