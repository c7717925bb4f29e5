import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/common/Card';
import { IconTile } from 'src/components/common/IconTile';
import { ScrollScreen } from 'src/components/common/ScrollScreen';
import { ThemedText } from 'src/components/common/ThemedText';
import { SPACING } from 'src/theme/metrics';

const TOPICS = [
  {
    icon: EyeOff,
    title: 'We collect nothing',
    text: 'Pollex has no account, analytics, crash reporting or advertising.',
  },
  {
    icon: Smartphone,
    title: 'On this iPhone',
    text: 'Tabs, history, saved lists and settings are stored here and left out of device backups. History is kept for 90 days.',
  },
  {
    icon: Cloud,
    title: 'In your iCloud',
    text: 'If you turn on sync, your saved lists, history and normal tabs are also kept in your own iCloud, where we can’t read them.',
  },
  {
    icon: Radio,
    title: 'What leaves the phone',
    text: 'Pollex contacts the sites you open and wherever they keep their icons and files; iCloud, if sync is on; and our server, for ad-blocking rules, at most once a day or when you ask. That request is the same from every phone, and the server keeps no log of addresses. Nothing you type is sent until you tap Go.',
  },
  {
    icon: VenetianMask,
    title: 'Private mode',
    text: 'Private tabs leave no history and are never synced. Their cookies and site data go when you close the last one or quit. Pages you star and files you download are kept. Sites and your network can still see your visits, and iOS may open a link in the app it belongs to.',
  },
  {
    icon: ShieldAlert,
    title: 'No fraudulent-site warning',
    text: 'That warning checks the sites you visit with an outside service, so Pollex leaves it off. Check the address above the buttons before you sign in anywhere.',
  },
  {
    icon: Trash,
    title: 'Deleting the app',
    text: 'This removes your tabs, history, saved lists, website data and downloads from this iPhone for good. It doesn’t remove what is in iCloud: use Delete iCloud data first. Downloads may also be in a device backup.',
  },
];

export function AboutPrivacyScreen(): ReactElement {
  return (
    <ScrollScreen title="About privacy" subtitle="Your browsing stays yours">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title} style={styles.topic}>
          <View style={styles.heading}>
            <IconTile icon={icon} />
            <ThemedText role="heading" variant="rowTitle" style={styles.title}>
              {title}
            </ThemedText>
          </View>
          <ThemedText color="secondaryText">{text}</ThemedText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, marginBottom: SPACING.md, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
