import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ChoiceList } from 'src/components/common/ChoiceList';
import { Sheet } from 'src/components/common/Sheet';
import { SEARCH_ENGINES } from 'src/domain/address/searchEngines';
import { settingsSchema } from 'src/domain/settings/settings';
import { useStores } from 'src/hooks/appContext';
import type { ScreenProps } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

const CHOICES = settingsSchema.shape.searchEngine.options.map(value => ({
  value,
  title: SEARCH_ENGINES[value].name,
  icon: Search,
}));

export function SearchEngineSheet({ navigation }: ScreenProps<'SearchEngine'>): ReactElement {
  const { searchEngine, updateSettings } = useStore(useStores().settings);
  return (
    <Sheet title="Search engine" message="Nothing you type is sent until you tap Go.">
      <ChoiceList
        label="Search engine"
        choices={CHOICES}
        selectedValue={searchEngine}
        onChange={value => {
          updateSettings({ searchEngine: value });
          navigation.goBack();
        }}
      />
    </Sheet>
  );
}
