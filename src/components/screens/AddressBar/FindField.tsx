import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillInput } from 'src/components/common/PillInput';
import { RoundButton } from 'src/components/common/RoundButton';
import { ThemedText } from 'src/components/common/ThemedText';
import { useStores } from 'src/hooks/appContext';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import { useKeyboardHeight } from 'src/hooks/useKeyboardHeight';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useHandDirection, useSetting } from 'src/hooks/useSetting';
import { SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

interface FindFieldProps {
  tabId: string;
  panelHeight: number;
  autoFocus: boolean;
  onFocus: () => void;
  onSubmit: () => void;
}

export function FindField({
  tabId,
  panelHeight,
  onSubmit,
  ...focusProps
}: FindFieldProps): ReactElement {
  const { result, findText, moveToMatch, closeFind } = useStore(useStores().find);
  const flexDirection = useHandDirection();
  const keyboardHeight = useKeyboardHeight();
  const { barHeight } = useScreenLayout();
  const heightBelowPage = useSetting('barHidden') ? 0 : barHeight;
  const [query, setQuery] = useState('');
  const hasMatches = !!result && result.matchCount > 0;
  const countText =
    result && (hasMatches ? `${result.activeIndex + 1} of ${result.matchCount}` : 'No matches');
  useAnnouncement(countText);
  useEffect(() => closeFind, [closeFind]);

  function changeQuery(text: string): void {
    setQuery(text);
    findText(tabId, text, Math.max(0, keyboardHeight + panelHeight - heightBelowPage));
  }

  return (
    <View style={[styles.row, { flexDirection }]}>
      <PillInput
        {...focusProps}
        label="Find in page"
        placeholder="Find in page"
        icon={Search}
        returnKeyType="done"
        value={query}
        onChangeText={changeQuery}
        onSubmitEditing={onSubmit}
        trailing={
          countText && (
            <ThemedText
              role="status"
              variant="caption"
              color="secondaryText"
              maxScale={1.2}
              style={styles.count}
            >
              {countText}
            </ThemedText>
          )
        }
        style={styles.field}
      />
      {query !== '' && (
        <View style={styles.row}>
          <RoundButton
            isFilled
            icon={ChevronUp}
            label="Previous match"
            isDisabled={!hasMatches}
            onPress={() => moveToMatch(-1)}
          />
          <RoundButton
            isFilled
            icon={ChevronDown}
            label="Next match"
            isDisabled={!hasMatches}
            onPress={() => moveToMatch(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  field: { flex: 1 },
  count: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
});
