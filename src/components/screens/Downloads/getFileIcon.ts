import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileText from 'lucide-react-native/icons/file-text';

const ICONS_BY_MIME_TYPE: [RegExp, LucideIcon][] = [
  [/^image\//, FileImage],
  [/^audio\//, FileMusic],
  [/^video\//, FilePlay],
  [/zip|compressed|x-tar/, FileArchive],
];

export function getFileIcon(mimeType: string): LucideIcon {
  return ICONS_BY_MIME_TYPE.find(([pattern]) => pattern.test(mimeType))?.[1] ?? FileText;
}
