import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArticleView } from 'src/components/common/ArticleView';
import { ErrorPage } from 'src/components/screens/Browser/ErrorPage';
import { RetryButton } from 'src/components/screens/Browser/RetryButton';
import type { LoadFailure } from 'src/domain/pages/loadFailure';
import { useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection, useSetting } from 'src/hooks/useSetting';
import { SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

const OFFLINE_COPY_NOTICE = 'This page couldn’t load, so here is the copy saved with Read Later.';

/** The page's offline copy when Read Later has one, otherwise the error page. */
export function FailurePage({ failure }: { failure: LoadFailure }): ReactElement {
  const { articles, pageController } = useStores();
  const flexDirection = useHandDirection();
  const { sidePadding, barBottomPadding } = useScreenLayout();
  const marginBottom = useSetting('barHidden') ? barBottomPadding : 0;
  const hasCopy = useStore(articles, state => state.getReadingMinutes(failure.url) !== undefined);
  const article = useMemo(
    () => (hasCopy ? articles.getState().readOfflineCopy(failure.url) : undefined),
    [articles, hasCopy, failure.url],
  );
  if (!article) {
    return <ErrorPage failure={failure} />;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <ArticleView
        article={article}
        allowsImages={false}
        notice={OFFLINE_COPY_NOTICE}
        onLinkPress={url => pageController.openUrl(url)}
      />
      <View
        style={[styles.actions, { flexDirection, marginBottom, paddingHorizontal: sidePadding }]}
      >
        <RetryButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', paddingVertical: SPACING.sm },
});
