import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { IconTile } from 'src/components/common/IconTile';
import { PillButton } from 'src/components/common/PillButton';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { SwitchRow } from 'src/components/common/SwitchRow';
import type { RuleSet } from 'src/domain/blocking/ruleSet';
import { formatDateTime } from 'src/domain/formatDate';
import { useStores } from 'src/hooks/appContext';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useSetting } from 'src/hooks/useSetting';
import { useAppNavigation } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

type Attribution = NonNullable<RuleSet['attribution']>[number];

function CreditRow({ credit }: { credit: Attribution }): ReactElement {
  const navigation = useAppNavigation();
  const { pageController } = useStores();
  const { authors, url, licenceName, licenceUrl, isConverted } = credit;
  const linkUrl = licenceUrl ?? url;
  const details = [url, licenceName, isConverted && 'Converted for Pollex'];

  function openLink(targetUrl: string): void {
    pageController.openUrlInNewTab(targetUrl);
    navigation.popTo('Browser');
  }

  return (
    <ActionRow
      icon={Scale}
      title={authors}
      subtitle={details.filter(Boolean).join(' · ')}
      hasChevron={linkUrl !== undefined}
      onPress={linkUrl === undefined ? undefined : () => openLink(linkUrl)}
    />
  );
}

export function AdBlockingSection(): ReactElement {
  const { blocking, settings } = useStores();
  const { ruleSet, isUpdating, updateRules } = useStore(blocking);
  const isOn = useSetting('adBlockOn');
  const currentTime = useCurrentTime();
  return (
    <>
      <SectionLabel title="Ad blocking" />
      <Card>
        <SwitchRow
          isFirst
          leading={<IconTile icon={ShieldCheck} />}
          title="Block ads and trackers"
          isOn={isOn}
          onChange={adBlockOn => settings.getState().updateSettings({ adBlockOn })}
        />
        <ActionRow
          icon={RotateCw}
          title={ruleSet ? `Rules ${ruleSet.version}` : 'Rules not yet downloaded'}
          subtitle={ruleSet && `Updated ${formatDateTime(ruleSet.fetchedAt, currentTime)}`}
          control={
            <PillButton
              title={isUpdating ? 'Updating' : 'Update now'}
              tone="tinted"
              isBusy={isUpdating}
              onPress={updateRules}
            />
          }
        />
        {ruleSet?.attribution?.map((credit, index) => (
          <CreditRow key={index} credit={credit} />
        ))}
      </Card>
    </>
  );
}
