import { useCallback, useSyncExternalStore } from 'react';
import { useForm } from 'react-final-form';
import { useShallow } from 'zustand/react/shallow';

/** Selects from the enclosing form's values; re-renders only when the selection changes. */
export function useFormSelector<Values extends object, Selection>(
  select: (values: Values) => Selection,
): Selection {
  const form = useForm<Values>();
  const selectStable = useShallow(select);
  const subscribe = useCallback(
    (notify: () => void) => form.subscribe(notify, { values: true }),
    [form],
  );
  return useSyncExternalStore(subscribe, () => selectStable(form.getState().values));
}
