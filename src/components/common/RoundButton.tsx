import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppPressable } from 'src/components/common/AppPressable';
import { Icon } from 'src/components/common/Icon';
import { MIN_TARGET_SIZE, RADII } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';
import type { ColorName } from 'src/theme/themes';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon, label, isFilled, isDisabled, onPress } = props;
  const { color = isFilled ? 'primaryText' : 'secondaryText' } = props;
  const styles = useStyles();
  return (
    <AppPressable
      label={label}
      disabled={isDisabled}
      pressedScale={0.88}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon icon={icon} color={color} size={isFilled ? 20 : 18} />
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: colors.controlFill },
}));
