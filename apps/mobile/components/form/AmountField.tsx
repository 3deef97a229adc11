import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CURRENCIES, formatAmount, parseAmount } from '@investor-network/contract/money';
import { sizes, space } from '@investor-network/design-tokens';
import { Chip } from '../Chip';
import { isLargeText, layout } from '../layout';
import { closeSheet, openSheet, SheetBody } from '../Sheet';
import { SingleChoice } from './ChoiceGroup';
import { Field, SearchField, type FieldProps } from './Field';

const USUAL_CURRENCIES = 12;

interface CurrencyProps {
  currency: string;
  onChangeCurrency: (currency: string) => void;
}

function CurrencyChoice({ currency, onChangeCurrency }: CurrencyProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const codes = CURRENCIES.filter((code) => code.includes(typed.trim().toUpperCase()));
  return (
    <SheetBody>
      <SearchField
        label={t('common.amount.findCurrency')}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
      />
      <SingleChoice
        label={t('common.amount.currency')}
        hideLabel
        options={codes.map((code) => ({ value: code, label: code }))}
        collapseAfter={USUAL_CURRENCIES}
        hint={codes.length === 0 ? t('common.amount.noCurrency') : undefined}
        value={currency}
        onClear={closeSheet}
        onChange={(code) => {
          closeSheet();
          onChangeCurrency(code);
        }}
      />
    </SheetBody>
  );
}

interface AmountFieldProps extends FieldProps {
  currency: string;
  /** Left out where another field of the form sets the currency. */
  onChangeCurrency?: CurrencyProps['onChangeCurrency'];
}

/** An amount as people type it, shown back as it was understood. The keyboard has letters, for "1.5m". */
export function AmountField({ currency, onChangeCurrency, ...field }: AmountFieldProps) {
  const { t } = useTranslation();
  const { amount } = parseAmount(field.value ?? '', currency);
  return (
    <View style={!isLargeText && styles.row}>
      <View style={!isLargeText && layout.fill}>
        <Field
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          hint={
            amount
              ? t('common.amount.understood', { amount: formatAmount(amount, currency) })
              : t('common.amount.hint', { currency })
          }
          {...field}
        />
      </View>
      {onChangeCurrency && (
        <View style={isLargeText ? layout.row : styles.currency}>
          <Chip
            dropdown
            label={currency}
            aria-label={t('common.amount.currencyIs', { code: currency })}
            onPress={() =>
              openSheet(t('common.amount.currency'), <CurrencyChoice {...{ currency, onChangeCurrency }} />)
            }
          />
        </View>
      )}
    </View>
  );
}

const LABEL_HEIGHT = 26;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  currency: { marginTop: LABEL_HEIGHT, height: sizes.control, justifyContent: 'center' },
});
