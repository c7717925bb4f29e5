import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Icon } from 'src/components/common/Icon';
import { BarButton } from 'src/components/screens/Browser/Bar/BarButton';
import { useStar } from 'src/hooks/useStar';
import { BAR } from 'src/theme/metrics';

export function StarButton(): ReactElement {
  const { isEnabled, isFavorite, toggleFavorite, saveForLater } = useStar();
  return (
    <BarButton
      label="Star"
      caption="Star"
      value={isFavorite ? 'In favourites' : undefined}
      isDisabled={!isEnabled}
      onPress={toggleFavorite}
      longPress={{ label: 'Add to Read Later', onActivate: saveForLater }}
    >
      <Icon
        icon={Star}
        size={BAR.iconSize}
        color={isFavorite ? 'starOutline' : 'primaryText'}
        fill={isFavorite ? 'starFill' : undefined}
      />
    </BarButton>
  );
}
