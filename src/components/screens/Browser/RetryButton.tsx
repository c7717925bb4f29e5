import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { PillButton } from 'src/components/common/PillButton';
import { useStores } from 'src/hooks/appContext';
import { useActivePageState } from 'src/hooks/useActivePage';

export function RetryButton(): ReactElement {
  const { pageController } = useStores();
  const isRetrying = useActivePageState(page => page.phase !== 'idle');
  return (
    <PillButton title="Retry" icon={RotateCw} isBusy={isRetrying} onPress={pageController.reload} />
  );
}
