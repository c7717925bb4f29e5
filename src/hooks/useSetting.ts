import type { Settings } from 'src/domain/settings/settings';
import { useStores } from 'src/hooks/appContext';
import { useStore } from 'zustand';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, settings => settings[name]);
}

/** The direction of a row of controls that is written in right-hand order. */
export function useHandDirection(): 'row' | 'row-reverse' {
  return useSetting('handedness') === 'right' ? 'row' : 'row-reverse';
}
