import { useStartupPrefetch } from '../../services/startup.service';

/** Renders nothing. It is a component so that the hook's state does not re-render the navigator. */
export function StartupPrefetch() {
  useStartupPrefetch();
  return null;
}
