import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { MessagePage } from 'src/components/common/MessagePage';

export function NewerDataScreen(): ReactElement {
  return (
    <MessagePage
      icon={CircleArrowUp}
      title="Update Pollex"
      message="A newer version of Pollex saved your tabs and lists. They are safe, and will open when you update."
    />
  );
}
