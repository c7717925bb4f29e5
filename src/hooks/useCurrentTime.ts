import { useServices } from 'src/hooks/appContext';

/** The time of this render, for relative dates. */
export function useCurrentTime(): number {
  return useServices().clock.getTime();
}
