import { t } from 'i18next';
import type { OwnProject } from '@investor-network/contract/projects';
import { confirm } from '@/components/prompts';
import { toast } from '@/components/toast';
import { changePagedItems } from '@/hooks/use-paged-query';
import { openTab } from '@/navigation/open';
import { FEED_LISTS_KEY } from '@/screens/feed/keys';
import { queryClient } from '@/services/query-client';
import { useProjectEdits } from './editor/use-project-edits';
import { projectQuery, refreshProjectLists } from './queries';

export function useDeleteProject() {
  const { edits } = useProjectEdits();
  return ({ id, publishedAt, paymentPending }: Pick<OwnProject, 'id'> & Partial<OwnProject>) =>
    confirm({
      title: t('projects.detail.deleteTitle'),
      message: [
        t(publishedAt ? 'projects.detail.deleteListed' : 'projects.detail.deleteDraft'),
        paymentPending && t('projects.detail.deletePending'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('common.delete'),
      danger: true,
      async onConfirm() {
        await edits.deleteProject(id);
        openTab('Projects', { page: 'mine' });
        queryClient.removeQueries(projectQuery(id));
        changePagedItems<{ id: string }>(FEED_LISTS_KEY, (item) => (item.id === id ? null : item));
        toast.success(t('projects.detail.deleted'));
        await refreshProjectLists();
      },
    });
}
