import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { getSecurityIcon } from 'src/components/common/getSecurityIcon';
import { HostText } from 'src/components/common/HostText';
import { MAX_FIELD_TEXT_SCALE, PillInput } from 'src/components/common/PillInput';
import { RoundButton } from 'src/components/common/RoundButton';
import { ThemedText } from 'src/components/common/ThemedText';
import { parseWebUrl } from 'src/domain/address/parseUrl';
import type { ActivePage } from 'src/hooks/useActivePage';
import { useUrlActions } from 'src/hooks/useUrlActions';

interface AddressFieldProps {
  page: ActivePage;
  /** Null until the user edits the page's address. */
  typedText: string | null;
  autoFocus: boolean;
  onFocus: () => void;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

function AddressSummary({ url, host }: ActivePage): ReactElement {
  const path = parseWebUrl(url)?.pathname.replace(/^\/$/, '');
  return (
    <>
      <HostText host={host} maxScale={MAX_FIELD_TEXT_SCALE} />
      <ThemedText
        color="captionText"
        maxScale={MAX_FIELD_TEXT_SCALE}
        numberOfLines={1}
        style={styles.path}
      >
        {path}
      </ThemedText>
    </>
  );
}

export function AddressField({
  page,
  typedText,
  onChange,
  onSubmit,
  autoFocus,
  onFocus,
}: AddressFieldProps): ReactElement {
  const { copyUrl } = useUrlActions();
  const inputRef = useRef<TextInput>(null);
  const isPageAddress = typedText === null && page.url !== '';

  function handleFocus(): void {
    onFocus();
    // `selectTextOnFocus` does not apply to `autoFocus` on iOS.
    if (typedText === null) {
      inputRef.current?.setSelection?.(0, page.url.length);
    }
  }

  function clearAddress(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <PillInput
      autoFocus={autoFocus}
      onFocus={handleFocus}
      ref={inputRef}
      label="Address"
      placeholder="Search or enter address"
      icon={isPageAddress ? getSecurityIcon(page).icon : Globe}
      keyboardType="web-search"
      returnKeyType="go"
      selectTextOnFocus={typedText === null}
      value={typedText ?? page.url}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      summary={isPageAddress && page.host !== '' && <AddressSummary {...page} />}
      trailing={
        isPageAddress ? (
          <RoundButton icon={Copy} label="Copy address" onPress={() => copyUrl(page.url)} />
        ) : (
          !!typedText && <RoundButton icon={X} label="Clear address" onPress={clearAddress} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ path: { flex: 1 } });
