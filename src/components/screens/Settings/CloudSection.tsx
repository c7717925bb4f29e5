import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { IconTile } from 'src/components/common/IconTile';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { SwitchRow } from 'src/components/common/SwitchRow';
import { ThemedText } from 'src/components/common/ThemedText';
import { describeSyncStatus } from 'src/components/screens/Settings/describeSyncStatus';
import { useStores } from 'src/hooks/appContext';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useSetting } from 'src/hooks/useSetting';
import { useAppNavigation } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

export function CloudSection(): ReactElement {
  const navigation = useAppNavigation();
  const sync = useStore(useStores().sync);
  const isOn = useSetting('syncOn');
  const { message, color } = describeSyncStatus(sync, useCurrentTime());
  const hasCloudData = isOn || sync.lastPushedAt !== null;
  const canRetry = sync.status === 'error' || sync.status === 'unavailable';
  return (
    <>
      <SectionLabel title="iCloud" />
      <Card>
        <SwitchRow
          isFirst
          leading={<IconTile icon={Cloud} />}
          title="iCloud sync"
          subtitle={
            <ThemedText variant="caption" color={color}>
              {message}
            </ThemedText>
          }
          isOn={isOn}
          onChange={sync.setSyncOn}
        />
        {canRetry && (
          <ActionRow icon={RefreshCw} title="Try again" onPress={() => sync.syncNow()} />
        )}
        {hasCloudData && (
          <ActionRow
            isDestructive
            icon={CloudOff}
            title="Delete iCloud data"
            onPress={() => navigation.navigate('DeleteCloudData')}
          />
        )}
      </Card>
    </>
  );
}
