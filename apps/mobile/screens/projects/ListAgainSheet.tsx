import { useTranslation } from 'react-i18next';
import type { OwnProject } from '@investor-network/contract/projects';
import { SectionLabel } from '@/components/Text';
import { PurchaseSheet } from '@/screens/billing/PurchaseSheet';
import { Totals } from './detail/ListingFigures';
import { showPublished } from './show-published';

/** Re-lists an expired project, or follows a pending payment. */
export function ListAgainSheet({ project, onClose }: { project: OwnProject; onClose: () => void }) {
  const { t } = useTranslation();
  const onPublished = (live: OwnProject) => {
    onClose();
    showPublished(live);
  };
  return (
    <PurchaseSheet visible project={project} onClose={onClose} onPublished={onPublished}>
      {project.figures && (
        <>
          <SectionLabel>{t('projects.figures.lastPeriod')}</SectionLabel>
          <Totals figures={project.figures} />
        </>
      )}
    </PurchaseSheet>
  );
}
