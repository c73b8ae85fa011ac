import { use, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${name} was read outside its provider`);
  }
  return value;
}
