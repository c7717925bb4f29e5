import { createContext, useContext, type Context } from 'react';
import type { Services } from 'src/services/services';
import type { Stores } from 'src/store/createStores';

export const ServicesContext = createContext<Services | null>(null);
export const StoresContext = createContext<Stores | null>(null);
export const TextScaleContext = createContext(1);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider; render this component inside App`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
