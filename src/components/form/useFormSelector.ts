import type { FormApi } from 'final-form';
import { useForm } from 'react-final-form';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

const valueStores = new WeakMap<object, StoreApi<object>>();

/** final-form rebuilds its whole state for each subscriber, so all selectors share one. */
function getValueStore<Values extends object>(form: FormApi<Values>): StoreApi<Values> {
  if (!valueStores.has(form)) {
    const store = createStore<object>(() => form.getState().values);
    form.subscribe(({ values }) => store.setState(values, true), { values: true });
    valueStores.set(form, store);
  }
  return valueStores.get(form) as StoreApi<Values>;
}

/** Selects from the enclosing form's values; re-renders only when the selection changes. */
export function useFormSelector<Values extends object, Selection>(
  select: (values: Values) => Selection,
): Selection {
  return useStore(getValueStore(useForm<Values>()), useShallow(select));
}

/** Unlike final-form's `dirty`, this also covers the values of fields that are not mounted. */
export function useIsFormDirty(): boolean {
  const form = useForm();
  return useFormSelector(values => !shallow(values, form.getState().initialValues));
}
