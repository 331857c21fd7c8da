import { createContext, use } from 'react';

/** A context that has no default value, with the hook that reads it. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider here.`);
    return value;
  }

  return [Context, useValue] as const;
}
