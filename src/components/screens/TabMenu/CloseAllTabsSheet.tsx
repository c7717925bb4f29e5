import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import { formatCount } from 'src/domain/formatCount';
import { MAX_CLOSED_TAB_COUNT } from 'src/domain/tabs/closeTabs';
import { getModeTabs } from 'src/domain/tabs/tabSet';
import { useStores } from 'src/hooks/appContext';
import { useSetting } from 'src/hooks/useSetting';
import type { ScreenProps } from 'src/routes/routeTypes';

export function CloseAllTabsSheet({ navigation }: ScreenProps<'CloseAllTabs'>): ReactElement {
  const { tabs } = useStores();
  const isPrivate = useSetting('privateMode');
  const [tabCount] = useState(() => getModeTabs(tabs.getState(), isPrivate).length);
  return (
    <ConfirmationSheet
      title={`Close ${formatCount(tabCount, isPrivate ? 'private tab' : 'tab')}?`}
      message={
        isPrivate
          ? 'Private tabs can’t be reopened, and their cookies and site data are discarded.'
          : `You can undo this, or hold Close to reopen up to ${MAX_CLOSED_TAB_COUNT} tabs, one at a time.`
      }
      confirmTitle="Close all"
      isDestructive
      onConfirm={() => {
        tabs.getState().closeAllTabs();
        navigation.goBack();
      }}
    />
  );
}
