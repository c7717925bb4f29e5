import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from 'src/components/common/Icon';
import { IconTile } from 'src/components/common/IconTile';
import { Row, type RowProps } from 'src/components/common/Row';

interface ActionRowProps extends Omit<RowProps, 'leading' | 'titleColor' | 'trailing'> {
  icon: LucideIcon;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

/** A row with an icon tile, for menus and Settings. */
export function ActionRow({
  icon,
  isDestructive,
  hasChevron,
  ...rowProps
}: ActionRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      titleColor={isDestructive ? 'dangerText' : 'primaryText'}
      trailing={hasChevron && <Icon icon={ChevronRight} color="captionText" size={18} />}
    />
  );
}
