import { MutationCache, QueryClient } from '@tanstack/react-query';
import { PermissionDeniedError } from '../domain/errors';
import { showErrorToast } from './toast.service';

// A denied permission is shown inline, and so is any error of a mutation with that meta flag.
function reportMutationError(error, _variables, _result, mutation) {
  if (error instanceof PermissionDeniedError || mutation.meta?.showsErrorInline) return;
  showErrorToast(error);
}

/** All data is local: nothing waits for a network, is retried or goes stale by itself. */
export const createQueryClient = () =>
  new QueryClient({
    mutationCache: new MutationCache({ onError: reportMutationError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
