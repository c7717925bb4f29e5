import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/common/Card';
import { IconTile } from 'src/components/common/IconTile';
import { MAGIC_GESTURES } from 'src/components/common/magicGestures';
import { RoundButton } from 'src/components/common/RoundButton';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { ThemedText } from 'src/components/common/ThemedText';
import { useStores } from 'src/hooks/appContext';
import { useSetting } from 'src/hooks/useSetting';
import { SPACING } from 'src/theme/metrics';

export function GestureGuideSection(): ReactElement | null {
  const { updateSettings } = useStores().settings.getState();
  if (useSetting('gestureGuideDismissed')) {
    return null;
  }
  return (
    <>
      <SectionLabel
        title="The blue button"
        accessory={
          <RoundButton
            icon={X}
            label="Dismiss gesture guide"
            onPress={() => updateSettings({ gestureGuideDismissed: true })}
          />
        }
      />
      <Card style={styles.card}>
        {MAGIC_GESTURES.map(({ icon, name, summary }) => (
          <View key={name} accessible style={styles.gesture}>
            <IconTile icon={icon} />
            <ThemedText variant="label" style={styles.name}>
              {name}
            </ThemedText>
            <ThemedText variant="caption" color="captionText">
              {summary}
            </ThemedText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: SPACING.md,
    columnGap: SPACING.xs,
    paddingVertical: 14,
  },
  gesture: { alignItems: 'center', paddingHorizontal: 1 },
  name: { marginTop: 6 },
});
