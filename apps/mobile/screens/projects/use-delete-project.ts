import { t } from 'i18next';
import { DEFAULT_CURRENCY } from '@investor-network/contract/money';
import type { OwnProject } from '@investor-network/contract/projects';
import { confirm } from '@/components/prompts';
import { toast } from '@/components/toast';
import { openTab } from '@/navigation/open';
import { dropRow } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';
import { editOf, newEdit } from './editor/edit';
import { useProjectEdits } from './editor/use-project-edits';
import { projectQuery, refreshProjectLists } from './queries';

export function useDeleteProject() {
  const { edits } = useProjectEdits();
  return (id: string, stored?: OwnProject) =>
    confirm({
      title: t('projects.detail.deleteTitle'),
      message: [
        t(stored?.publishedAt ? 'projects.detail.deleteListed' : 'projects.detail.deleteDraft'),
        stored?.paymentPending && t('projects.detail.deletePending'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('common.delete'),
      danger: true,
      async onConfirm() {
        await edits.deleteProject(id, stored ? editOf(stored) : newEdit(DEFAULT_CURRENCY));
        openTab('Projects', { page: 'mine' });
        dropRow(id);
        queryClient.removeQueries({ queryKey: projectQuery(id).queryKey });
        toast.success(t('projects.detail.deleted'));
        void refreshProjectLists();
      },
    });
}
