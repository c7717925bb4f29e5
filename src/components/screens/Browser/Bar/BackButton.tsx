import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { Icon } from 'src/components/common/Icon';
import { BarButton } from 'src/components/screens/Browser/Bar/BarButton';
import { isFailureDismissible } from 'src/domain/pages/pageState';
import { useStores } from 'src/hooks/appContext';
import { useActivePageState } from 'src/hooks/useActivePage';
import { BAR } from 'src/theme/metrics';

export function BackButton(): ReactElement {
  const { goBack, goForward } = useStores().pageController;
  const canNavigate = useActivePageState(
    page => page.canGoBack || page.canGoForward || isFailureDismissible(page),
  );
  return (
    <BarButton
      label="Back"
      caption="Back"
      isDimmed={!canNavigate}
      onPress={goBack}
      longPress={{ label: 'Forward', onActivate: goForward, hasOwnHaptic: true }}
    >
      <Icon icon={ArrowLeft} size={BAR.iconSize} />
    </BarButton>
  );
}
