import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PillInput } from 'src/components/common/PillInput';
import { RoundButton } from 'src/components/common/RoundButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  return (
    <PillInput
      label={label}
      icon={Search}
      placeholder="Search"
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && <RoundButton icon={X} label="Clear search" onPress={() => onChange('')} />
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 116 },
});
