import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { PageHeader } from 'src/components/common/PageHeader';
import { Sheet } from 'src/components/common/Sheet';
import { useStores } from 'src/hooks/appContext';
import type { ScreenProps } from 'src/routes/routeTypes';

export function RemoveFavoriteSheet({
  navigation,
  route,
}: ScreenProps<'RemoveFavorite'>): ReactElement {
  const { bookmarkId, title, host } = route.params;
  const { deleteBookmark } = useStores().bookmarks.getState();
  return (
    <Sheet title="Favourite" header={<PageHeader title={title} host={host} />}>
      <Card>
        <ActionRow
          isFirst
          isDestructive
          icon={StarOff}
          title="Remove from favourites"
          onPress={() => {
            deleteBookmark(bookmarkId);
            navigation.goBack();
          }}
        />
      </Card>
    </Sheet>
  );
}
