import { useCallback } from 'react';
import { useForm } from 'react-final-form';
import type { FullValues } from './fullValues';

/** Returns a setter of several form values at once. */
export function useValuesChange() {
  const form = useForm();
  return useCallback(
    (values: Partial<FullValues>) =>
      form.batch(() => Object.entries(values).forEach(([name, value]) => form.change(name, value))),
    [form],
  );
}
