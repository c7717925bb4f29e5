import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Backdrop } from 'src/components/common/Backdrop';
import { KeyboardLayout } from 'src/components/common/KeyboardLayout';
import { ToastView } from 'src/components/common/ToastView';
import { AddressField } from 'src/components/screens/AddressBar/AddressField';
import { FindField } from 'src/components/screens/AddressBar/FindField';
import { SuggestionList } from 'src/components/screens/AddressBar/SuggestionList';
import { resolveAddressInput } from 'src/domain/address/resolveAddressInput';
import { useActivePage } from 'src/hooks/useActivePage';
import { useOpenPage } from 'src/hooks/useOpenPage';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useSetting } from 'src/hooks/useSetting';
import type { ScreenProps } from 'src/routes/routeTypes';
import { RADII, SPACING } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

export function AddressBarScreen({ navigation, route }: ScreenProps<'AddressBar'>): ReactElement {
  const styles = useStyles();
  const page = useActivePage();
  const { openPage } = useOpenPage();
  const searchEngine = useSetting('searchEngine');
  const { height, readingAreaHeight, topInset, sidePadding, bottomPadding } = useScreenLayout();
  const [focusedField, setFocusedField] = useState(route.params.focusedField);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);

  function submitAddress(): void {
    const input = typedText ?? page.url;
    if (input.trim() === '') {
      navigation.goBack();
      return;
    }
    const { url, httpUrl } = resolveAddressInput(input, searchEngine);
    openPage(url, httpUrl);
  }

  return (
    <KeyboardLayout
      role="dialog"
      aria-label="Address bar"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={navigation.goBack}
      style={{ paddingTop: topInset }}
    >
      <Backdrop isDimmed={focusedField === 'address'} onPress={navigation.goBack} />
      <ToastView />
      <View
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        style={[
          styles.panel,
          {
            maxHeight: height - readingAreaHeight + SPACING.md,
            paddingHorizontal: sidePadding - SPACING.xs,
            paddingBottom: bottomPadding,
          },
        ]}
      >
        {focusedField === 'address' && (
          <SuggestionList query={typedText?.trim() ?? ''} onSubmit={submitAddress} />
        )}
        <AddressField
          page={page}
          typedText={typedText}
          autoFocus={route.params.focusedField === 'address'}
          onFocus={() => setFocusedField('address')}
          onChange={setTypedText}
          onSubmit={submitAddress}
        />
        {page.isLoaded && (
          <FindField
            tabId={page.tabId}
            panelHeight={panelHeight}
            autoFocus={route.params.focusedField === 'find'}
            onFocus={() => setFocusedField('find')}
            onSubmit={navigation.goBack}
          />
        )}
      </View>
    </KeyboardLayout>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
}));
