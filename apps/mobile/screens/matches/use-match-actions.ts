import { useMutation } from '@tanstack/react-query';
import { matchRoutes } from '@investor-network/contract/matches';
import { toast } from '@/components/toast';
import { openChatWith } from '@/screens/chats/open-chat';
import { call } from '@/services/api';
import { changeMatch, type ShownMatch } from './queries';

/** `ownProjectId` is the project for which the match was suggested. The chat then names it. */
export function useMatchActions(match: ShownMatch, ownProjectId?: string) {
  const params = { type: match.targetType, id: match.targetId };
  const projectId = match.project ? match.targetId : ownProjectId;

  const actions = {
    connect: async () => {
      await call(matchRoutes.connect, { params });
      changeMatch(match, { state: 'connected' });
      openChatWith(match.member.id, projectId ? { kind: 'project', id: projectId } : undefined);
    },
    dismiss: async () => {
      await call(matchRoutes.dismiss, { params });
      changeMatch(match, { isDismissed: true });
    },
    undo: async () => {
      await call(matchRoutes.undoDismissal, { params });
      changeMatch(match, { isDismissed: false });
    },
  };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ run }: { run: () => Promise<void>; name: string; id: string }) => run(),
    onError: toast.error,
  });
  // Rows are recycled, so what is under way counts only if it is about this match.
  const underWay = isPending && variables.id === params.id ? variables.name : undefined;

  /** The props of an action's button. */
  return (name: keyof typeof actions) => ({
    busy: underWay === name,
    disabled: underWay !== undefined && underWay !== name,
    onPress: () => mutate({ run: actions[name], name, id: params.id }),
  });
}
