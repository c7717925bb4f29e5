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

const RANGES: Choice<ClearRange>[] = [
  { value: 'lastHour', title: 'Last hour', icon: Clock },
  { value: 'today', title: 'Today', icon: Calendar },
  { value: 'all', title: 'All history', icon: History },
];

export function ClearHistorySheet(): ReactElement {
  const { clearHistory } = useStores().history.getState();
  const { isRunning, closeAfter } = useCloseAfter();
  const [range, setRange] = useState<ClearRange>('lastHour');
  const scope = useSetting('syncOn') ? 'on all your devices' : 'on this iPhone';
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
