import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Article } from 'src/domain/reader/article';
import { buildReaderDocument } from 'src/domain/reader/buildReaderDocument';
import { useServices } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useTextScale } from 'src/hooks/useTextScale';
import { useTheme } from 'src/theme/themeContext';

interface ArticleViewProps {
  article: Article;
  allowsImages: boolean;
  notice?: string;
  onLinkPress: (url: string) => void;
}

export function ArticleView({
  article,
  allowsImages,
  notice,
  onLinkPress,
}: ArticleViewProps): ReactElement {
  const { ReaderView } = useServices();
  const { colors, isDark } = useTheme();
  const textScale = useTextScale();
  const { topInset, sideInset } = useScreenLayout();
  const html = useMemo(() => {
    const readerColors = {
      background: colors.surface,
      text: colors.primaryText,
      secondaryText: colors.secondaryText,
      link: colors.accentText,
      fill: colors.controlFill,
    };
    return buildReaderDocument(article, {
      colors: readerColors,
      isDark,
      textScale,
      allowsImages,
      notice,
    });
  }, [article, colors, isDark, textScale, allowsImages, notice]);
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: topInset, paddingHorizontal: sideInset, backgroundColor: colors.surface },
      ]}
    >
      <ReaderView html={html} onLinkPress={onLinkPress} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
