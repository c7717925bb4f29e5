import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconTile } from 'src/components/common/IconTile';
import { Row } from 'src/components/common/Row';
import { SuggestionRow } from 'src/components/screens/AddressBar/SuggestionRow';
import { resolveAddressInput } from 'src/domain/address/resolveAddressInput';
import { SEARCH_ENGINES } from 'src/domain/address/searchEngines';
import { useSetting } from 'src/hooks/useSetting';
import { useSuggestions } from 'src/hooks/useSuggestions';
import { SPACING } from 'src/theme/metrics';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionListProps {
  query: string;
  onSubmit: () => void;
}

/** The best suggestion is last, nearest the field and the thumb. */
export function SuggestionList({ query, onSubmit }: SuggestionListProps): ReactElement | null {
  const searchEngine = useSetting('searchEngine');
  const suggestions = useSuggestions(query, MAX_SUGGESTION_COUNT);
  const scrollRef = useRef<ScrollView>(null);
  if (query === '') {
    return null;
  }
  const { kind, url } = resolveAddressInput(query, searchEngine);
  const isSearch = kind === 'search';
  const scrollToBest = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={scrollToBest}
      onLayout={scrollToBest}
      style={styles.list}
    >
      <Row
        isFirst
        leading={<IconTile icon={isSearch ? Search : Globe} />}
        title={isSearch ? `Search for “${query}”` : url}
        isTitleTruncated
        subtitle={isSearch ? SEARCH_ENGINES[searchEngine].name : 'Go to this address'}
        onPress={onSubmit}
      />
      {[...suggestions].reverse().map(suggestion => (
        <SuggestionRow key={suggestion.url} suggestion={suggestion} query={query} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, marginHorizontal: -SPACING.sm } });
