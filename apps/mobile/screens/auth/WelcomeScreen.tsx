import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { space } from '@investor-network/design-tokens';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { suspensionNotice } from '@/services/session';
import { useStore } from '@/services/store';
import { Constellation } from './Constellation';

const PROMISES = [
  { icon: 'article', words: 'news' },
  { icon: 'rocket-launch', words: 'project' },
  { icon: 'lock-outline', words: 'chat' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const suspension = useStore(suspensionNotice);
  return (
    <Screen
      scroll
      footer={
        <>
          <Button label={t('account.register.action')} onPress={() => navigation.navigate('Register')} />
          <Button
            kind="outline"
            label={t('account.signIn.action')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      {suspension ? <Banner inset tone="danger" icon="block" message={suspension} /> : <Constellation />}
      <Text variant="wordmark" heading={1} maxFontSizeMultiplier={1.3} style={styles.wordmark}>
        {PRODUCT_NAME}
      </Text>
      <Text variant="reading" tone="supporting">
        {t('account.welcome.tagline')}
      </Text>
      <View style={[layout.stack, styles.promises]}>
        {PROMISES.map(({ icon, words }) => (
          <Point key={words} icon={icon} tone="gold">
            {t(`account.welcome.${words}`)}
          </Point>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ wordmark: { maxWidth: 280 }, promises: { marginVertical: space.sm } });
