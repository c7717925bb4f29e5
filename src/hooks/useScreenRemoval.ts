import { useEffect } from 'react';
import { useAppNavigation } from 'src/routes/routeTypes';

/** Calls `onRemove` when the current screen closes, by whatever means. */
export function useScreenRemoval(onRemove: () => void): void {
  const navigation = useAppNavigation();
  useEffect(() => navigation.addListener('beforeRemove', onRemove), [navigation, onRemove]);
}
