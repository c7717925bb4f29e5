import type { ReactElement } from 'react';
import { LinearProgress } from 'src/components/common/LinearProgress';
import { useActivePageState } from 'src/hooks/useActivePage';

/** Shows that a load has begun before the first byte arrives. */
const MIN_PROGRESS = 0.08;

export function ProgressLine(): ReactElement | null {
  const progress = useActivePageState(page => (page.phase === 'idle' ? null : page.progress));
  return progress === null ? null : (
    <LinearProgress label="Loading page" progress={Math.max(progress, MIN_PROGRESS)} />
  );
}
