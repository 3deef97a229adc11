import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../layout';
import { Field } from './Field';

interface LinksFieldProps {
  /** As typed, for the contract's `webLinks`, which drops the blank ones. */
  value: readonly string[];
  onChange: (links: string[]) => void;
  max: number;
  errorAt: (position: number) => string | undefined;
}

/** An input for each link, and a blank one while there is room for more. */
export function LinksField({ value, onChange, max, errorAt }: LinksFieldProps) {
  const { t } = useTranslation();
  const inputs = value.length < max && value.at(-1) !== '' ? [...value, ''] : value;
  return (
    <View style={layout.stack}>
      {inputs.map((link, position) => (
        <Field
          key={position}
          label={t('account.fields.link', { position: position + 1 })}
          value={link}
          error={errorAt(position)}
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(typed) => onChange(inputs.map((other, at) => (at === position ? typed : other)))}
        />
      ))}
    </View>
  );
}
