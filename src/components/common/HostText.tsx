import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText, type ThemedTextProps } from 'src/components/common/ThemedText';
import { truncateHost } from 'src/domain/address/truncateHost';

/** Wider than any host, so that the frame clips the text at its start. */
const UNCONSTRAINED_WIDTH = 10_000;

interface HostTextProps extends Pick<ThemedTextProps, 'variant' | 'color' | 'maxScale'> {
  host: string;
  renderText?: (text: string) => ReactNode;
}

/** A host that loses its start, never its end, when it does not fit. */
export function HostText({ host, renderText, ...textProps }: HostTextProps): ReactElement {
  const text = truncateHost(host);
  return (
    <View style={styles.frame}>
      <ThemedText {...textProps} numberOfLines={1} ellipsizeMode="head" style={styles.text}>
        {renderText?.(text) ?? text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
  },
  text: { flexShrink: 0, maxWidth: UNCONSTRAINED_WIDTH },
});
