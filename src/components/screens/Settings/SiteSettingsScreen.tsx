import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { EmptyState } from 'src/components/common/EmptyState';
import { ListScreen } from 'src/components/common/ListScreen';
import { PillButton } from 'src/components/common/PillButton';
import { Row } from 'src/components/common/Row';
import { SiteIcon } from 'src/components/common/SiteIcon';
import { useStores } from 'src/hooks/appContext';
import { useStore } from 'zustand';

export function SiteSettingsScreen(): ReactElement {
  const { storedControls, resetSites } = useStore(useStores().siteControls);
  return (
    <ListScreen
      title="Site settings"
      data={storedControls}
      keyExtractor={controls => controls.site}
      renderItem={({ item: { site, isAdBlockOff, isDesktop }, index }) => (
        <Row
          isFirst={index === 0}
          isLast={index === storedControls.length - 1}
          leading={<SiteIcon host={site} />}
          title={site}
          subtitle={[isAdBlockOff && 'Ads allowed', isDesktop && 'Desktop site']
            .filter(Boolean)
            .join(' · ')}
          control={
            <PillButton
              title="Reset"
              label={`Reset ${site}`}
              tone="tinted"
              onPress={() => resetSites([site])}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={Globe}
          title="No sites changed"
          message="On any page, hold the blue button to allow ads or ask for the desktop site."
        />
      }
      toolbar={
        storedControls.length > 1 && (
          <PillButton
            title="Reset all"
            tone="caution"
            onPress={() => resetSites(storedControls.map(({ site }) => site))}
          />
        )
      }
    />
  );
}
