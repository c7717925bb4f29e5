import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from 'src/components/common/PillButton';
import { Sheet } from 'src/components/common/Sheet';
import { useAppNavigation } from 'src/routes/routeTypes';

interface ConfirmationSheetProps {
  title: string;
  message?: string;
  confirmTitle: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Also closes the sheet. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet
      title={props.title}
      message={props.message}
      toolbar={
        <>
          <PillButton title="Cancel" tone="neutral" onPress={navigation.goBack} />
          <PillButton
            title={props.confirmTitle}
            tone={props.isDestructive ? 'destructive' : 'primary'}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
            style={styles.confirmButton}
          />
        </>
      }
    >
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ confirmButton: { flexGrow: 1 } });
