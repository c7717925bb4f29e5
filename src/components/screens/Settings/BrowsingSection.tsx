import Globe from 'lucide-react-native/icons/globe';
import Hand from 'lucide-react-native/icons/hand';
import Pointer from 'lucide-react-native/icons/pointer';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { SegmentedControl } from 'src/components/common/SegmentedControl';
import { SEARCH_ENGINES } from 'src/domain/address/searchEngines';
import { formatCount } from 'src/domain/formatCount';
import type { Settings } from 'src/domain/settings/settings';
import { useStores } from 'src/hooks/appContext';
import { useAppNavigation } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

const HANDS: { value: Settings['handedness']; title: string }[] = [
  { value: 'left', title: 'Left' },
  { value: 'right', title: 'Right' },
];

export function BrowsingSection(): ReactElement {
  const navigation = useAppNavigation();
  const { settings, siteControls } = useStores();
  const { searchEngine, handedness, updateSettings } = useStore(settings);
  const siteCount = useStore(siteControls, state => state.storedControls.length);
  return (
    <>
      <SectionLabel title="Browsing" />
      <Card>
        <ActionRow
          isFirst
          hasChevron
          icon={Search}
          title="Search engine"
          subtitle={SEARCH_ENGINES[searchEngine].name}
          onPress={() => navigation.navigate('SearchEngine')}
        />
        <ActionRow
          icon={Hand}
          title="Button hand"
          control={
            <SegmentedControl
              label="Button hand"
              segments={HANDS}
              selectedValue={handedness}
              onChange={hand => updateSettings({ handedness: hand })}
            />
          }
        />
        <ActionRow
          hasChevron
          icon={Globe}
          title="Site settings"
          subtitle={siteCount > 0 && `${formatCount(siteCount, 'site')} changed`}
          onPress={() => navigation.navigate('SiteSettings')}
        />
        <ActionRow
          hasChevron
          icon={Pointer}
          title="Gesture guide"
          onPress={() => navigation.navigate('GestureGuide')}
        />
      </Card>
    </>
  );
}
