import { useCallback, useSyncExternalStore } from 'react';
import { useForm } from 'react-final-form';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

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

/** Unlike final-form's `dirty`, this also covers the values of fields that are not mounted. */
export function useIsFormDirty(): boolean {
  const form = useForm();
  return useFormSelector(values => !shallow(values, form.getState().initialValues));
}
