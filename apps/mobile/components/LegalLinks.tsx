import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LEGAL_TEXTS } from '@investor-network/contract/account';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

export function LegalLinks({ note }: { note?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      {note && (
        <Text variant="note" tone="faint" centered>
          {note}
        </Text>
      )}
      <View style={[layout.wrap, styles.links]}>
        {LEGAL_TEXTS.map((name) => (
          <Button
            key={name}
            compact
            kind="quiet"
            label={t(`privacy.${name}`)}
            onPress={() => navigation.navigate('Legal', { name })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
