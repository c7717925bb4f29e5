import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from 'src/components/common/AppPressable';
import { Card } from 'src/components/common/Card';
import { SiteIcon } from 'src/components/common/SiteIcon';
import { ThemedText } from 'src/components/common/ThemedText';
import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { useOpenPage } from 'src/hooks/useOpenPage';
import { useIsLargeText } from 'src/hooks/useTextScale';

export function FavoriteTile({ favorite }: { favorite: Bookmark }): ReactElement {
  const { openBookmark } = useOpenPage();
  const isLargeText = useIsLargeText();
  const title = favorite.title || favorite.host;
  return (
    <AppPressable
      label={title}
      onPress={() => openBookmark(favorite)}
      style={[styles.tile, { width: isLargeText ? '50%' : '25%' }]}
    >
      <Card style={styles.card}>
        <SiteIcon host={favorite.host} size={40} />
      </Card>
      <ThemedText
        variant="caption"
        color="secondaryText"
        align="center"
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.title}
      >
        {title}
      </ThemedText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 3 },
  card: { padding: 12 },
  title: { alignSelf: 'stretch' },
});
