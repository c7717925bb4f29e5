import BookX from 'lucide-react-native/icons/book-x';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ArticleView } from 'src/components/common/ArticleView';
import { LoadingState } from 'src/components/common/EmptyState';
import { MessagePage } from 'src/components/common/MessagePage';
import { PillButton } from 'src/components/common/PillButton';
import { Toolbar } from 'src/components/common/Toolbar';
import type { Article } from 'src/domain/reader/article';
import { useStores } from 'src/hooks/appContext';
import { useOpenPage } from 'src/hooks/useOpenPage';
import type { ScreenProps } from 'src/routes/routeTypes';
import { createStylesHook } from 'src/theme/themeContext';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement {
  const styles = useStyles();
  const { tabId, url } = route.params;
  const { extractArticle } = useStores().articles.getState();
  const { openPage } = useOpenPage();
  const [article, setArticle] = useState<Article | null>();
  useEffect(() => {
    void extractArticle(tabId, url).then(setArticle);
  }, [extractArticle, tabId, url]);

  return (
    <View style={styles.screen} onAccessibilityEscape={navigation.goBack}>
      <View style={styles.content}>
        {article === undefined && <LoadingState message="Preparing the article…" />}
        {article === null && (
          <MessagePage
            icon={BookX}
            tone="warning"
            title="No article here"
            message="Reader couldn’t pick out the text. Tap Done to go back to the page."
          />
        )}
        {article && (
          <ArticleView article={article} allowsImages onLinkPress={linkUrl => openPage(linkUrl)} />
        )}
      </View>
      <Toolbar>
        <PillButton title="Done" onPress={navigation.goBack} />
      </Toolbar>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, justifyContent: 'center' },
}));
