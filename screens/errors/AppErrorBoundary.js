import { useQueryClient } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { closeStore } from '../../context/StoreContext';
import { ErrorScreen } from './ErrorScreen';

export function AppErrorBoundary({ children }) {
  const queryClient = useQueryClient();
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onReset={() => closeStore(queryClient)}>
      {children}
    </ErrorBoundary>
  );
}
