import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { HostCaption } from 'src/components/common/HostCaption';
import { Icon } from 'src/components/common/Icon';
import { Row } from 'src/components/common/Row';
import { SiteIcon } from 'src/components/common/SiteIcon';
import type { Suggestion } from 'src/domain/suggestions/candidate';
import { useStores } from 'src/hooks/appContext';
import { useOpenPage } from 'src/hooks/useOpenPage';
import { useAppNavigation } from 'src/routes/routeTypes';
import { FONTS } from 'src/theme/typography';

const SOURCES = {
  tab: { icon: Copy, name: 'Switch to tab' },
  favorite: { icon: Star, name: 'Favourite' },
  readLater: { icon: Bookmark, name: 'Read Later' },
  history: { icon: History, name: 'History' },
};

function emphasizeMatch(text: string, query: string): ReactNode {
  const startIndex = text.toLowerCase().indexOf(query.toLowerCase());
  const endIndex = startIndex + query.length;
  return startIndex === -1 ? (
    text
  ) : (
    <>
      {text.slice(0, startIndex)}
      <Text style={styles.match}>{text.slice(startIndex, endIndex)}</Text>
      {text.slice(endIndex)}
    </>
  );
}

export function SuggestionRow({
  suggestion,
  query,
}: {
  suggestion: Suggestion;
  query: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { bookmarks, tabs } = useStores();
  const { openPage, openBookmark } = useOpenPage();
  const { url, host, source, tabId } = suggestion;
  const { icon, name } = SOURCES[source];
  const title = suggestion.title || host;

  function openSuggestion(): void {
    const readLaterItem = source === 'readLater' && bookmarks.getState().findBookmark(source, url);
    if (tabId !== null) {
      tabs.getState().selectTab(tabId);
      navigation.goBack();
    } else if (readLaterItem) {
      openBookmark(readLaterItem);
    } else {
      openPage(url);
    }
  }

  return (
    <Row
      label={[title, host, name].join(', ')}
      leading={<SiteIcon host={host} />}
      title={emphasizeMatch(title, query)}
      isTitleTruncated
      subtitle={
        <HostCaption
          host={host}
          details={[name]}
          renderHost={text => emphasizeMatch(text, query)}
        />
      }
      trailing={<Icon icon={icon} color="captionText" size={16} />}
      onPress={openSuggestion}
    />
  );
}

const styles = StyleSheet.create({ match: { fontFamily: FONTS.bold } });
