import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from 'src/components/common/Card';
import { ConfirmationSheet } from 'src/components/common/ConfirmationSheet';
import { ThemedText } from 'src/components/common/ThemedText';
import { truncateHost } from 'src/domain/address/truncateHost';
import { useStores } from 'src/hooks/appContext';
import { useScreenRemoval } from 'src/hooks/useScreenRemoval';
import type { ScreenProps } from 'src/routes/routeTypes';
import { SPACING } from 'src/theme/metrics';

export function OpenAppSheet({ navigation, route }: ScreenProps<'OpenApp'>): ReactElement {
  const { acceptRequest, declineRequest } = useStores().appLinks.getState();
  const { url, host } = route.params;
  useScreenRemoval(declineRequest);
  return (
    <ConfirmationSheet
      title="Open in another app?"
      message={`${truncateHost(host) || 'This page'} wants to leave Pollex and open this link.`}
      confirmTitle="Open"
      onConfirm={() => {
        void acceptRequest();
        navigation.goBack();
      }}
    >
      <Card style={styles.link}>
        <ThemedText variant="rowTitle" numberOfLines={2}>
          {url}
        </ThemedText>
      </Card>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({ link: { padding: SPACING.lg } });
