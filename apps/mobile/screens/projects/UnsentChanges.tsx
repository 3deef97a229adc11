import { useTranslation } from 'react-i18next';
import type { OwnProject } from '@investor-network/contract/projects';
import { Banner } from '@/components/Banner';
import { openPath } from '@/navigation/open';
import { unsentFields } from './editor/edit';
import { fieldLabels } from './editor/field-words';
import { laterChangesIn } from './editor/LaterChanges';
import { useProjectEdits } from './editor/use-project-edits';

/** Says which changes the project, as shown or as re-listed, leaves out. Nothing if there are none. */
export function UnsentChanges({ project, onLeave }: { project: OwnProject; onLeave?: () => void }) {
  const { t } = useTranslation();
  const edit = useProjectEdits().all?.[project.id];
  const [onDevice, later] = [edit ? unsentFields(edit) : [], laterChangesIn(project)];
  if (project.state === 'removed' || onDevice.length + later.length === 0) return null;
  const review = () => {
    onLeave?.();
    openPath(`/projects/${project.id}/edit`);
  };
  return (
    <Banner
      inset
      icon="edit-note"
      message={
        onDevice.length > 0
          ? t('projects.unsent.onDevice', { fields: fieldLabels(onDevice) })
          : t('projects.unsent.later', { fields: fieldLabels(later) })
      }
      action={{ label: t('projects.unsent.review'), onPress: review }}
    />
  );
}
