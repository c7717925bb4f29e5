import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { ChoiceList, type Choice } from 'src/components/common/ChoiceList';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import type { ClearRange } from 'src/domain/history/historyClear';
import { useStores } from 'src/hooks/appContext';
import { useCloseAfter } from 'src/hooks/useCloseAfter';
import { useSetting } from 'src/hooks/useSetting';
import { useStore } from 'zustand';

const RANGES: Choice<ClearRange>[] = [
  { value: 'lastHour', title: 'Last hour', icon: Clock },
  { value: 'today', title: 'Today', icon: Calendar },
  { value: 'all', title: 'All history', icon: History },
];

function describeScope(isSyncOn: boolean, hasSynced: boolean): string {
  if (!hasSynced) {
    return 'on this iPhone';
  }
  return isSyncOn
    ? 'on all your devices'
    : 'here, and on your other devices if you turn sync on again';
}

export function ClearHistorySheet(): ReactElement {
  const { history, sync } = useStores();
  const { clearHistory } = history.getState();
  const { isRunning, closeAfter } = useCloseAfter();
  const [range, setRange] = useState<ClearRange>('lastHour');
  const hasSynced = useStore(sync, state => state.zoneId !== null);
  const scope = describeScope(useSetting('syncOn'), hasSynced);
  return (
    <ConfirmationSheet
      title="Clear history?"
      message={`Removes visits ${scope}, with closed tabs from that time. This can’t be undone.`}
      confirmTitle="Clear"
      isDestructive
      isBusy={isRunning}
      onConfirm={() => closeAfter(clearHistory(range))}
    >
      <ChoiceList label="Time range" choices={RANGES} selectedValue={range} onChange={setRange} />
    </ConfirmationSheet>
  );
}
