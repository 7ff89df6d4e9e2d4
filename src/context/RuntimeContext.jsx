/** Gives hooks the app's services and stores. */
import { createContext, useContext } from 'react';

const RuntimeContext = createContext(null);

export function RuntimeProvider({ runtime, children }) {
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime() {
  return useContext(RuntimeContext);
}
