import Star from 'lucide-react-native/icons/star';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/common/Card';
import { IconTile } from 'src/components/common/IconTile';
import { Row } from 'src/components/common/Row';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { FavoriteTile } from 'src/components/screens/Browser/StartPage/FavoriteTile';
import { rankFavorites } from 'src/domain/bookmarks/rankFavorites';
import { useStores } from 'src/hooks/appContext';
import { SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

const MAX_TILE_COUNT = 8;

export function FavoritesSection(): ReactElement | null {
  const { bookmarks, history } = useStores();
  const isLoaded = useStore(bookmarks, state => state.isLoaded);
  const favorites = useStore(bookmarks, state => state.favorites);
  const historyEntries = useStore(history, state => state.entries);
  const topFavorites = useMemo(
    () => rankFavorites(favorites, historyEntries, MAX_TILE_COUNT),
    [favorites, historyEntries],
  );
  if (!isLoaded) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Favourites" />
      {topFavorites.length === 0 ? (
        <Card>
          <Row
            isFirst
            leading={<IconTile icon={Star} />}
            title="Star a page to see it here"
            titleColor="secondaryText"
          />
        </Card>
      ) : (
        <View style={styles.grid}>
          {topFavorites.map(favorite => (
            <FavoriteTile key={favorite.id} favorite={favorite} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
});
