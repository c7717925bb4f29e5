import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from 'src/components/common/BrandMark';
import { IconTile } from 'src/components/common/IconTile';
import { ThemedText } from 'src/components/common/ThemedText';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { SPACING } from 'src/theme/metrics';

const MIN_HEIGHT_FOR_STACKING = 640;

interface HeroProps {
  isPrivate: boolean;
  /** The distance from the hero to the first control, which must lie below the reading area. */
  firstControlOffset: number;
}

export function Hero({ isPrivate, firstControlOffset }: HeroProps): ReactElement {
  const { height, topInset, readingAreaHeight } = useScreenLayout();
  const isStacked = height >= MIN_HEIGHT_FOR_STACKING;
  const markSize = isStacked ? 64 : 44;
  const minHeight = readingAreaHeight - firstControlOffset;
  return (
    <View style={[styles.hero, { minHeight, paddingTop: topInset + SPACING.sm }]}>
      <View style={[styles.brand, !isStacked && styles.inlineBrand]}>
        {isPrivate ? (
          <IconTile icon={VenetianMask} size={markSize} />
        ) : (
          <BrandMark shape="logo" size={markSize} />
        )}
        <ThemedText role="heading" variant="screenTitle">
          {isPrivate ? 'Private' : 'Pollex'}
        </ThemedText>
      </View>
      {!isPrivate && (
        <ThemedText color="secondaryText" align="center" maxScale={1.3}>
          The web, under your thumb
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: SPACING.sm,
  },
  brand: { alignItems: 'center', gap: SPACING.md },
  inlineBrand: { flexDirection: 'row' },
});
