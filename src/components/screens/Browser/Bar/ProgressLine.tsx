import type { ReactElement } from 'react';
import { ProgressBar } from 'src/components/common/ProgressBar';
import { useActivePageState } from 'src/hooks/useActivePage';

/** Shows that a load has begun before the first byte arrives. */
const MIN_PROGRESS = 0.08;

export function ProgressLine(): ReactElement | null {
  const progress = useActivePageState(page => (page.phase === 'idle' ? null : page.progress));
  return progress === null ? null : (
    <ProgressBar label="Loading page" progress={Math.max(progress, MIN_PROGRESS)} />
  );
}
