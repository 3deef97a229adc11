import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { LiveProject, OwnProject } from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/rows';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { share } from '@/services/links';
import { changeProject, projectQuery } from './queries';

const shareLinkOf = ({ id, title, publicUrl }: OwnProject | LiveProject) =>
  share(publicUrl ?? `/projects/${id}`, title);

function PublicPageOffer({ opened }: { opened: OwnProject }) {
  const { data } = useQuery(projectQuery(opened.id));
  const project = data?.isOwn ? data : opened;
  const switching = useMutation({ mutationFn: (isPublic: boolean) => changeProject(project, { isPublic }) });
  const handOut = () => {
    shareLinkOf(project);
    // On a phone the system's sheet opens over this one, and would close with it.
    if (Platform.OS === 'web') closeSheet();
  };
  return (
    <SheetBody
      footer={
        <>
          <ErrorBanner error={switching.error} />
          <Button
            icon="ios-share"
            kind={project.publicUrl ? 'primary' : 'outline'}
            label={t(project.publicUrl ? 'projects.share.publicLink' : 'projects.share.membersLink')}
            busy={switching.isPending}
            onPress={handOut}
          />
        </>
      }
    >
      <SwitchRow
        label={t('projects.fields.isPublic')}
        hint={t('projects.editor.publicHint')}
        value={project.isPublic}
        disabled={switching.isPending}
        onChange={switching.mutate}
      />
      <Text variant="note" tone="supporting" selectable>
        {project.publicUrl ?? t('projects.share.membersOnly')}
      </Text>
    </SheetBody>
  );
}

/** Hands out the public page's link. An owner whose page is off is offered its switch first. */
export function shareProject(project: OwnProject | LiveProject) {
  if (project.isOwn && !project.publicUrl)
    openSheet(t('projects.share.title'), <PublicPageOffer opened={project} />);
  else shareLinkOf(project);
}
