import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subject } from '@investor-network/chat-engine/types';
import { dealRoutes } from '@investor-network/contract/deals';
import { projectRoutes } from '@investor-network/contract/projects';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';

const SUBJECT_ROUTES = { project: projectRoutes.read, deal: dealRoutes.find };

/** Its link in the app. */
export const subjectPath = ({ kind, id }: Pick<Subject, 'kind' | 'id'>) =>
  `/${kind}s/${encodeURIComponent(id)}`;

/** The project or deal that the room's link names, until a message has carried it. */
export function useSubject() {
  const navigation = useNavigation<ScreenProps<'ChatRoom'>['navigation']>();
  const { project, deal } = useRoute<ScreenProps<'ChatRoom'>['route']>().params;
  const [kind, id] = project ? (['project', project] as const) : (['deal', deal ?? ''] as const);
  const { data, isLoading } = useQuery({
    queryKey: ['chat-subject', kind, id],
    async queryFn({ signal }): Promise<Subject> {
      const { title } = await call(SUBJECT_ROUTES[kind], { params: { id }, signal });
      return { kind, id, title };
    },
    enabled: id !== '',
  });
  return {
    about: data,
    isLoading,
    drop: () => id && navigation.setParams({ project: undefined, deal: undefined }),
  };
}

export function SubjectLabel({ subject: { kind, title } }: { subject: Subject }) {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Text variant="tag" tone="gold">
        {t(`chats.room.about.${kind}`)}
      </Text>
      <Text variant="name" numberOfLines={2}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.gold,
  },
});
