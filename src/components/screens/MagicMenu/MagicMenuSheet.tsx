import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { Card } from 'src/components/common/Card';
import { IconTile } from 'src/components/common/IconTile';
import { PageHeader } from 'src/components/common/PageHeader';
import { Sheet } from 'src/components/common/Sheet';
import { SwitchRow } from 'src/components/common/SwitchRow';
import { MenuGrid } from 'src/components/screens/MagicMenu/MenuGrid';
import { PageChips } from 'src/components/screens/MagicMenu/PageChips';
import { useStores } from 'src/hooks/appContext';
import { useActivePage } from 'src/hooks/useActivePage';
import type { ScreenProps } from 'src/routes/routeTypes';

export function MagicMenuSheet({ navigation }: ScreenProps<'MagicMenu'>): ReactElement {
  const { tabs } = useStores();
  const page = useActivePage();
  const hasHost = page.host !== '';
  return (
    <Sheet
      title="Magic Menu"
      header={hasHost && <PageHeader title={page.title || page.host} host={page.host} />}
    >
      {hasHost && <PageChips page={page} />}
      <Card>
        <SwitchRow
          isFirst
          leading={<IconTile icon={VenetianMask} tone="private" />}
          title="Private mode"
          subtitle="No history, nothing synced"
          isOn={page.isPrivate}
          onChange={isOn => {
            tabs.getState().setPrivateMode(isOn);
            navigation.goBack();
          }}
        />
      </Card>
      <MenuGrid page={page} />
    </Sheet>
  );
}
