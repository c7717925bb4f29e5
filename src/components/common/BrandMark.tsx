import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BRAND_GRADIENT } from 'src/theme/themes';

interface BrandMarkProps {
  shape: 'logo' | 'magicButton';
  size: number;
}

export function BrandMark({ shape, size }: BrandMarkProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={BRAND_GRADIENT.start} />
          <Stop offset="1" stopColor={BRAND_GRADIENT.end} />
        </LinearGradient>
      </Defs>
      <Rect width="64" height="64" rx={shape === 'logo' ? 16 : 32} fill={`url(#${gradientId})`} />
      {shape === 'logo' ? (
        <G fill="none" stroke="#FFFFFF" strokeWidth="4.5" strokeLinecap="round">
          <Path d="M14 44A30 30 0 0 1 44 14" opacity={0.5} />
          <Path d="M26 44A18 18 0 0 1 44 26" opacity={0.8} />
          <Circle cx="43" cy="43" r="7" fill="#FFFFFF" stroke="none" />
        </G>
      ) : (
        <Circle cx="32" cy="32" r="11" fill="none" stroke="#FFFFFF" strokeWidth="3.5" />
      )}
    </Svg>
  );
}
