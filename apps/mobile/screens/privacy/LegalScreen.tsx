import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountRoutes } from '@investor-network/contract/account';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { RichText } from '@/components/RichText';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { callPublic } from '@/services/http';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const name = route.params.name === 'privacy' ? 'privacy' : 'terms';
  const text = useQuery({
    queryKey: ['legal', name],
    queryFn: ({ signal }) => callPublic(accountRoutes.legalText, { params: { name }, signal }),
  });
  return (
    <Screen header={<Header title={t(`privacy.${name}`)} />}>
      <QueryView query={text}>
        {({ sections }) => (
          <ScrollBody>
            {sections.map(({ heading, markdown }, position) => (
              <View key={position} style={layout.stack}>
                {heading && (
                  <Text variant="headline" heading={2}>
                    {heading}
                  </Text>
                )}
                <RichText markdown={markdown} variant="excerpt" />
              </View>
            ))}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
