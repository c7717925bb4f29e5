import CloudOff from 'lucide-react-native/icons/cloud-off';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';

export function PrivateModeFacts(): ReactElement {
  return (
    <Card>
      <ActionRow
        isFirst
        icon={History}
        title="No history"
        subtitle="Pages you visit here are not recorded"
      />
      <ActionRow icon={CloudOff} title="Never synced" subtitle="Private tabs stay on this phone" />
      <ActionRow
        icon={Eraser}
        title="Gone when you quit"
        subtitle="Cookies and site data are discarded"
      />
    </Card>
  );
}
