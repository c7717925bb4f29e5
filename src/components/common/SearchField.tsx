import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'src/components/common/IconButton';
import { TextField } from 'src/components/common/TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      icon={Search}
      placeholder="Search"
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 116 },
});
