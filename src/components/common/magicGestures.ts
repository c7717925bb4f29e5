import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pointer from 'lucide-react-native/icons/pointer';
import Timer from 'lucide-react-native/icons/timer';

/** The start page shows each summary, and the guide in Settings each description. */
export const MAGIC_GESTURES = [
  { icon: Pointer, name: 'Tap', summary: 'Zoom', description: 'Zoom the page in or out.' },
  {
    icon: Timer,
    name: 'Hold',
    summary: 'Menu',
    description: 'Private mode, lists, Settings and Share.',
  },
  {
    icon: MoveHorizontal,
    name: 'Sideways',
    summary: 'Find, go',
    description: 'Enter an address or find in the page.',
  },
  { icon: ArrowUp, name: 'Up', summary: 'Reload', description: 'Reload the page.' },
  {
    icon: ArrowDown,
    name: 'Down',
    summary: 'Hide bar',
    description: 'Hide the bar. Swipe up to bring it back.',
  },
];
