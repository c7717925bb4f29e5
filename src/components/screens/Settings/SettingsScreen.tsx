import type { ReactElement } from 'react';
import { ScrollScreen } from 'src/components/common/ScrollScreen';
import { AdBlockingSection } from 'src/components/screens/Settings/AdBlockingSection';
import { BrowsingSection } from 'src/components/screens/Settings/BrowsingSection';
import { CloudSection } from 'src/components/screens/Settings/CloudSection';
import { PrivacySection } from 'src/components/screens/Settings/PrivacySection';
import { SECTION_LABEL_HEIGHT } from 'src/theme/metrics';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen title="Settings" leadingLabelHeight={SECTION_LABEL_HEIGHT}>
      <BrowsingSection />
      <AdBlockingSection />
      <CloudSection />
      <PrivacySection />
    </ScrollScreen>
  );
}
