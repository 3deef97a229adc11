import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { toast } from '@/components/toast';
import { queryClient } from '@/services/query-client';

/**
 * A setting that is saved as it is changed. Show `pending` over the query's data: quick taps are sent in order,
 * and one that fails is reported and drops out.
 */
export function useSetting<Data, Change>(
  name: string,
  read: (signal: AbortSignal) => Promise<Data>,
  save: (change: Change) => Promise<Data>,
) {
  const queryKey = [name];
  const query = useQuery({ queryKey, queryFn: ({ signal }) => read(signal), meta: { saved: true } });
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: name },
    mutationFn: save,
    async onSuccess(stored) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, stored);
    },
    onError: (error) => toast.error(error),
  });
  const pending = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  return { query, pending, change: (change: Change) => mutate(change) };
}
