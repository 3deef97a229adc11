import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldName } from '@investor-network/contract/project-fields';
import type { OwnProject } from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { changeProject } from '../queries';
import { fieldLabels } from './field-words';

export const laterChangesIn = ({ laterChanges }: OwnProject) =>
  Object.keys(laterChanges ?? {}) as FieldName[];

/** What was changed while a payment was pending did not go live with it. This offers it back. */
export function LaterChanges({ project, onRestore }: { project: OwnProject; onRestore: () => void }) {
  const { t } = useTranslation();
  const forget = useMutation({ mutationFn: () => changeProject(project, { laterChanges: null }) });
  if (!project.laterChanges) return null;
  return (
    <View style={layout.panel}>
      <Point icon="history" tone="gold">
        {t('projects.unsent.later', { fields: fieldLabels(laterChangesIn(project)) })}
      </Point>
      <View style={layout.wrap}>
        <Button compact kind="outline" label={t('projects.unsent.restore')} onPress={onRestore} />
        <Button
          compact
          kind="quiet"
          label={t('drafts.discard')}
          busy={forget.isPending}
          onPress={() => forget.mutate()}
        />
      </View>
      <ErrorBanner error={forget.error} />
    </View>
  );
}
