import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { MessagePage } from 'src/components/common/MessagePage';
import { FailurePage } from 'src/components/screens/Browser/FailurePage';
import { StartPage } from 'src/components/screens/Browser/StartPage/StartPage';
import { isBlankTab } from 'src/domain/tabs/tab';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import { useStores } from 'src/hooks/appContext';
import { useActivePageState } from 'src/hooks/useActivePage';
import { useStore } from 'zustand';

/** What the active tab displays in place of a web page, if anything. */
export function PageCover(): ReactElement | null {
  const { blocking, tabs } = useStores();
  const isBlank = useStore(tabs, state => isBlankTab(getActiveTab(state)));
  const isWaitingForRules = useStore(blocking, state => state.isRebuilding && !state.isReady);
  const failure = useActivePageState(page => page.failure);

  if (failure) {
    return <FailurePage failure={failure} />;
  }
  if (isBlank) {
    return <StartPage />;
  }
  if (isWaitingForRules) {
    return (
      <MessagePage
        icon={ShieldCheck}
        title="Preparing ad blocking"
        message="This takes a few seconds. Your page opens as soon as it is done."
      />
    );
  }
  return null;
}
