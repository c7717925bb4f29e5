import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from 'src/components/common/ThemedText';
import { SECTION_LABEL_HEIGHT, SPACING } from 'src/theme/metrics';

interface SectionLabelProps {
  title: string;
  leading?: ReactNode;
  accessory?: ReactNode;
}

export function SectionLabel({ title, leading, accessory }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <ThemedText role="heading" variant="sectionLabel" color="captionText" style={styles.title}>
        {title}
      </ThemedText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SECTION_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 6,
  },
  title: { flex: 1, letterSpacing: 0.9, textTransform: 'uppercase' },
});
