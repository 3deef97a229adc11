import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ErrorState, SkeletonRows } from '@/components/states';
import type { ScreenProps } from '@/navigation/routes';
import { projectQuery } from '../queries';
import { ProjectEditor } from './ProjectEditor';
import { useProjectEdits } from './use-project-edits';

/** The id goes into the link at once, so that reloading the page finds the draft again. */
export function NewProjectScreen({ route, navigation }: ScreenProps<'NewProject'>) {
  const [fresh] = useState(randomUUID);
  const id = route.params?.id ?? fresh;
  useEffect(() => navigation.setParams({ id }), [navigation, id]);
  return <LoadedEditor key={id} id={id} isNew />;
}

export function EditProjectScreen({ route: { params } }: ScreenProps<'EditProject'>) {
  return <LoadedEditor key={params.id} id={params.id} part={params.part} />;
}

function LoadedEditor({ id, isNew, part }: { id: string; isNew?: boolean; part?: string }) {
  const { t } = useTranslation();
  const { all } = useProjectEdits();
  const kept = all?.[id];
  const { data, error, refetch } = useQuery({
    ...projectQuery(id),
    // A new project is not on the server until its first save.
    enabled: all !== null && kept?.revision !== null,
  });
  const stored = data?.isOwn ? data : undefined;

  if (all && !kept?.isDeleted && (stored || kept || isNew))
    return <ProjectEditor id={id} stored={stored} part={part} />;
  return (
    <Screen header={<Header title={t('projects.editor.editTitle')} />}>
      {error || data ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={2} />}
    </Screen>
  );
}
