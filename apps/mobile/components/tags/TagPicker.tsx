import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FieldNote, SearchField } from '../form/Field';
import { layout } from '../layout';
import { Sheet } from '../Sheet';
import { SectionLabel, Text } from '../Text';
import { choiceLabels, findBranches, type FamilyName } from './families';
import { TagTree, type TagTreeProps } from './TagTree';

type TagPickerProps<Name extends FamilyName> = Omit<TagTreeProps<Name>, 'search'>;

/** A `TagTree` under a box to find a tag, for a screen or a sheet. */
export function TagPicker<Name extends FamilyName>(props: TagPickerProps<Name>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <View style={layout.tight}>
      <SearchField label={t(`feed.tags.${props.family}.find`)} value={search} onChangeText={setSearch} />
      <TagTree {...props} search={search} />
      {findBranches(props.family, search).length === 0 && (
        <Text tone="supporting">{t('feed.tags.noneFound', { words: search.trim() })}</Text>
      )}
    </View>
  );
}

interface TagFieldProps<Name extends FamilyName> extends TagPickerProps<Name> {
  label: string;
  /** Leaves only the chip, for a line of chips. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Offers Reset, which empties the choice. */
  optional?: boolean;
}

/** A form's field: a chip with the choice, which opens a `TagPicker` in a sheet. */
export function TagField<Name extends FamilyName>(props: TagFieldProps<Name>) {
  const { label, hideLabel, hint, error, optional, ...picker } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const choices = choiceLabels(picker.family, picker.value).join(', ');
  const shown = choices || (hideLabel ? '' : t('feed.tags.choose'));
  const close = () => setIsOpen(false);
  const reset = () => picker.onChange({ parents: [], children: [] });
  return (
    <View style={[layout.tight, layout.shrink]}>
      {!hideLabel && <SectionLabel>{label}</SectionLabel>}
      <View style={layout.wrap}>
        <Chip
          dropdown
          selected={choices !== ''}
          label={shown || label}
          aria-label={shown ? t('feed.chip.chosen', { facet: label, choices: shown }) : label}
          onPress={() => setIsOpen(true)}
        />
      </View>
      <FieldNote error={error} hint={hint} />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={close}
        action={optional && <Button compact kind="quiet" label={t('common.reset')} onPress={reset} />}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <TagPicker {...picker} />
      </Sheet>
    </View>
  );
}
