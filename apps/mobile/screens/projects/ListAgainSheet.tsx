import { useTranslation } from 'react-i18next';
import type { OwnProject } from '@investor-network/contract/projects';
import { SectionLabel } from '@/components/Text';
import { toast } from '@/components/toast';
import { openPath } from '@/navigation/open';
import { PurchaseSheet } from '@/screens/billing/PurchaseSheet';
import { Forecast } from '@/screens/investors/report/Forecast';
import { Totals } from './detail/ListingFigures';
import { refreshProject } from './queries';
import { showPublished } from './show-published';
import { UnsentChanges } from './UnsentChanges';

/** Re-lists an expired project, or follows a pending payment. */
export function ListAgainSheet({ project, onClose }: { project: OwnProject; onClose: () => void }) {
  const { t } = useTranslation();
  const onPublished = (live: OwnProject) => {
    onClose();
    showPublished(live);
  };
  const onOutdated = () => {
    onClose();
    void refreshProject(project.id);
    openPath(`/projects/${project.id}`);
    toast.info(t('projects.preview.changedBeforeRelisting'));
  };
  return (
    <PurchaseSheet
      visible
      project={project}
      onClose={onClose}
      onOutdated={onOutdated}
      onPublished={onPublished}
    >
      <UnsentChanges project={project} onLeave={onClose} />
      {project.figures && (
        <>
          <Forecast projectId={project.id} />
          <SectionLabel>
            {t(project.figures.allPeriods ? 'projects.figures.allPeriods' : 'projects.figures.lastPeriod')}
          </SectionLabel>
          <Totals figures={project.figures} />
        </>
      )}
    </PurchaseSheet>
  );
}
