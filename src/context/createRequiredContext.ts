import { createContext, use } from 'react';

/** Returns a context and a hook that throws when used outside that context's provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }

  return [Context, useRequiredValue] as const;
}
