import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { MAGIC_GESTURES } from 'src/components/common/magicGestures';
import { ScrollScreen } from 'src/components/common/ScrollScreen';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { SECTION_LABEL_HEIGHT } from 'src/theme/metrics';

const GUIDE_SECTIONS = [
  { title: 'The blue button', gestures: MAGIC_GESTURES },
  {
    title: 'The other buttons',
    gestures: [
      { icon: X, name: 'Close', description: 'Tap to close the tab. Hold to reopen the last one.' },
      { icon: ArrowLeft, name: 'Back', description: 'Tap to go back. Hold to go forward.' },
      {
        icon: ChevronsLeftRight,
        name: 'Switch',
        description:
          'Tap a side for the previous or next tab. Hold the right side to scroll to the top.',
      },
      { icon: Copy, name: 'Tabs', description: 'Tap for the Tab Menu. Hold for a new tab.' },
      { icon: Star, name: 'Star', description: 'Tap to keep a favourite. Hold to read later.' },
    ],
  },
  {
    title: 'On a page',
    gestures: [
      {
        icon: Link,
        name: 'Links',
        description: 'Hold to open in a new tab, copy, share or download.',
      },
    ],
  },
];

export function GestureGuideScreen(): ReactElement {
  return (
    <ScrollScreen
      title="Gesture guide"
      subtitle="Everything under one thumb"
      leadingLabelHeight={SECTION_LABEL_HEIGHT}
    >
      {GUIDE_SECTIONS.map(({ title, gestures }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <Card>
            {gestures.map(({ icon, name, description }, index) => (
              <ActionRow
                key={name}
                isFirst={index === 0}
                icon={icon}
                title={name}
                subtitle={description}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
