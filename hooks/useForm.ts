import { useState } from 'react';
import type { z } from 'zod';
import { confirmDiscard } from './navigation';
import { useAction } from './useAction';

/** A draft checked by one schema. Errors show after the first try to save, and a failed save keeps the draft. */
export function useForm<Draft extends object, Valid>(
  schema: z.ZodType<Valid>,
  initial: Draft,
  save: (valid: Valid) => Promise<unknown>,
) {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);

  const errors: Partial<Record<keyof Draft, string>> = {};
  for (const issue of (tried && schema.safeParse(values).error?.issues) || []) {
    errors[issue.path[0] as keyof Draft] ??= issue.message;
  }

  const { run: submit, busy } = useAction(async () => {
    setTried(true);
    const checked = schema.safeParse(values);
    if (checked.success) await save(checked.data);
    return checked.success;
  });

  const changed = (Object.keys(values) as (keyof Draft)[]).some((field) => values[field] !== start[field]);

  return {
    values,
    errors,
    /** True once saved. */
    submit,
    busy,
    changed,
    /** Closes the form, asking first if that would lose changes. */
    abandon: async (close: () => void) => (!changed || (await confirmDiscard())) && close(),
    set: (changes: Partial<Draft>) => setValues((current) => ({ ...current, ...changes })),
  };
}
