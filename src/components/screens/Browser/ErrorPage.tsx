import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { MessagePage } from 'src/components/common/MessagePage';
import { PillButton } from 'src/components/common/PillButton';
import { RetryButton } from 'src/components/screens/Browser/RetryButton';
import { getHost } from 'src/domain/address/parseUrl';
import { truncateHost } from 'src/domain/address/truncateHost';
import type { LoadFailure, LoadFailureReason } from 'src/domain/pages/loadFailure';
import { useStores } from 'src/hooks/appContext';

interface FailureText {
  icon: LucideIcon;
  title: string;
  getMessage: (host: string) => string;
}

const FAILURE_TEXTS: Record<LoadFailureReason, FailureText> = {
  offline: {
    icon: WifiOff,
    title: 'You’re offline',
    getMessage: host => `Check your connection, then try ${host} again.`,
  },
  unknownHost: {
    icon: SearchX,
    title: 'Can’t find this site',
    getMessage: host => `Check that ${host} is spelt correctly.`,
  },
  timeout: {
    icon: Hourglass,
    title: 'This is taking too long',
    getMessage: host => `${host} didn’t answer in time. It may be busy.`,
  },
  certificate: {
    icon: ShieldAlert,
    title: 'This site can’t be trusted',
    getMessage: host =>
      `Pollex couldn’t connect securely to ${host}. Someone may be impersonating it.`,
  },
  unreachable: {
    icon: Unplug,
    title: 'Can’t reach this site',
    getMessage: host => `The connection to ${host} failed. It may be down for now.`,
  },
  stopped: {
    icon: CirclePause,
    title: 'Page not loaded',
    getMessage: host => `Loading stopped before ${host} answered.`,
  },
  crashed: {
    icon: TriangleAlert,
    title: 'This page keeps crashing',
    getMessage: host => `Closing other tabs may leave ${host} enough memory.`,
  },
};

export function ErrorPage({ failure }: { failure: LoadFailure }): ReactElement {
  const { pageController } = useStores();
  const { url, reason, httpUrl } = failure;
  const { icon, title, getMessage } = FAILURE_TEXTS[reason];
  return (
    <MessagePage
      icon={icon}
      tone={reason === 'certificate' ? 'danger' : 'warning'}
      title={title}
      message={getMessage(truncateHost(getHost(url)) || 'this page')}
    >
      <RetryButton />
      {httpUrl !== null && (
        <PillButton
          title="Try http (not secure)"
          tone="tinted"
          onPress={() => pageController.openUrl(httpUrl)}
        />
      )}
    </MessagePage>
  );
}
