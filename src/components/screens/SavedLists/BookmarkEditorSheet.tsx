import Globe from 'lucide-react-native/icons/globe';
import Type from 'lucide-react-native/icons/type';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Card } from 'src/components/common/Card';
import { PillButton } from 'src/components/common/PillButton';
import { PillInput } from 'src/components/common/PillInput';
import { Sheet } from 'src/components/common/Sheet';
import { ThemedText } from 'src/components/common/ThemedText';
import { useStores } from 'src/hooks/appContext';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import type { ScreenProps } from 'src/routes/routeTypes';
import { SPACING } from 'src/theme/metrics';

const ADDRESS_ERRORS = {
  invalidAddress: 'Enter a web address, such as example.com.',
  duplicateAddress: 'This address is already in the list.',
};

export function BookmarkEditorSheet({
  navigation,
  route,
}: ScreenProps<'BookmarkEditor'>): ReactElement {
  const { editBookmark } = useStores().bookmarks.getState();
  const addressRef = useRef<TextInput>(null);
  const [title, setTitle] = useState(route.params.title);
  const [address, setAddress] = useState(route.params.url);
  const [addressError, setAddressError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = title !== route.params.title || address !== route.params.url;
  useAnnouncement(addressError);

  function saveBookmark(): void {
    const result = editBookmark(route.params.bookmarkId, { title, address });
    if (result === 'saved') {
      navigation.goBack();
    } else if (result !== 'failed') {
      setAddressError(ADDRESS_ERRORS[result]);
    }
  }

  return (
    <Sheet
      title={isConfirmingDiscard ? 'Save your changes?' : 'Edit'}
      onDismiss={hasChanges ? () => setIsConfirmingDiscard(true) : navigation.goBack}
      toolbar={
        <>
          <PillButton
            title={isConfirmingDiscard ? 'Discard' : 'Cancel'}
            tone={isConfirmingDiscard ? 'caution' : 'neutral'}
            onPress={navigation.goBack}
          />
          <PillButton title="Save" onPress={saveBookmark} style={styles.saveButton} />
        </>
      }
    >
      <Card style={styles.form}>
        <ThemedText aria-hidden variant="label" color="secondaryText" style={styles.label}>
          Title
        </ThemedText>
        <PillInput
          label="Title"
          icon={Type}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          value={title}
          onChangeText={setTitle}
          onSubmitEditing={() => addressRef.current?.focus()}
        />
        <ThemedText aria-hidden variant="label" color="secondaryText" style={styles.label}>
          Address
        </ThemedText>
        <PillInput
          ref={addressRef}
          label="Address"
          icon={Globe}
          keyboardType="url"
          returnKeyType="done"
          isInvalid={addressError !== null}
          value={address}
          onChangeText={text => {
            setAddress(text);
            setAddressError(null);
          }}
          onSubmitEditing={saveBookmark}
        />
        {addressError && (
          <ThemedText role="alert" variant="label" color="dangerText" style={styles.label}>
            {addressError}
          </ThemedText>
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.sm },
  label: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  saveButton: { flexGrow: 1 },
});
