import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Icon } from 'src/components/common/Icon';
import { BarButton } from 'src/components/screens/Browser/Bar/BarButton';
import { useStores } from 'src/hooks/appContext';
import { BAR } from 'src/theme/metrics';

export function CloseButton(): ReactElement {
  const { tabs } = useStores();
  const { closeTab, reopenClosedTab } = tabs.getState();
  return (
    <BarButton
      label="Close tab"
      caption="Close"
      onPress={() => closeTab(tabs.getState().activeTabId)}
      longPress={{ label: 'Reopen closed tab', onActivate: reopenClosedTab }}
    >
      <Icon icon={X} size={BAR.iconSize} />
    </BarButton>
  );
}
