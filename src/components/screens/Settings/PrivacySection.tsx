import Eraser from 'lucide-react-native/icons/eraser';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { useAppNavigation } from 'src/routes/routeTypes';

export function PrivacySection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel title="Privacy" />
      <Card>
        <ActionRow
          isFirst
          isDestructive
          icon={Eraser}
          title="Clear website data"
          onPress={() => navigation.navigate('ClearWebsiteData')}
        />
        <ActionRow
          hasChevron
          icon={Info}
          title="About privacy"
          onPress={() => navigation.navigate('AboutPrivacy')}
        />
      </Card>
    </>
  );
}
