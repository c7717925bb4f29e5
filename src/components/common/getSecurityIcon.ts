import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { getConnectionSecurity } from 'src/domain/address/getConnectionSecurity';
import type { ActivePage } from 'src/hooks/useActivePage';

const SECURITY_ICONS = {
  secure: { icon: Lock, description: 'secure' },
  insecure: { icon: LockOpen, description: 'not secure' },
  neutral: { icon: Globe, description: null },
};

/** An error page makes no claim about its address. */
export function getSecurityIcon({ url, isLoaded }: ActivePage): {
  icon: LucideIcon;
  description: string | null;
} {
  return SECURITY_ICONS[isLoaded ? getConnectionSecurity(url) : 'neutral'];
}
