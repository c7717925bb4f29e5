import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HostCaption } from 'src/components/common/HostCaption';
import { SiteIcon } from 'src/components/common/SiteIcon';
import { ThemedText } from 'src/components/common/ThemedText';
import { SPACING } from 'src/theme/metrics';

interface PageHeaderProps {
  title: string;
  host: string;
}

/** Names the page or link that a sheet acts on. */
export function PageHeader({ title, host }: PageHeaderProps): ReactElement {
  return (
    <View accessible style={styles.header}>
      <SiteIcon host={host} />
      <View style={styles.text}>
        <ThemedText variant="rowTitle" numberOfLines={1}>
          {title}
        </ThemedText>
        <HostCaption host={host} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 6,
    paddingBottom: 2,
  },
  text: { flex: 1 },
});
