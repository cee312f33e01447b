import type { Runtime } from './createRuntime';

import { createContext, useContext } from 'react';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('This component must be inside <App>');
  }
  return runtime;
}
