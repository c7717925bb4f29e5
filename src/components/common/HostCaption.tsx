import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HostText } from 'src/components/common/HostText';
import { ThemedText } from 'src/components/common/ThemedText';
import { useIsLargeText } from 'src/hooks/useTextScale';
import type { ColorName } from 'src/theme/themes';

interface HostCaptionProps {
  host: string;
  details?: string[];
  color?: ColorName;
  renderHost?: (text: string) => ReactNode;
}

/** A row's second line: "host · detail · detail". */
export function HostCaption({
  host,
  details = [],
  color = 'captionText',
  renderHost,
}: HostCaptionProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      <HostText host={host} variant="caption" color={color} renderText={renderHost} />
      {details.length > 0 && (
        <ThemedText variant="caption" color={color} style={styles.details}>
          {(isStacked ? details : ['', ...details]).join(' · ')}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  stacked: { alignItems: 'flex-start' },
  details: { flexShrink: 0 },
});
