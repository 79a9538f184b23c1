import { createContext, type ReactNode, useContext, useState } from 'react';
import { Form, useForm } from 'react-final-form';
import { useServices } from '../../hooks/appContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { Focusable } from './TextBox';
import { useIsFormDirty } from './useFormSelector';

/** By field name, in display order: a `NumberError` for a number field, a message for text. */
export type FormErrors = Record<string, string | null | undefined>;

const InputsContext = createContext(new Map<string, Focusable | null>());
const NO_SUBSCRIPTION = {};

interface AppFormProps<Values> {
  /** A new object with different values resets the form. */
  initialValues: Values;
  validate(values: Values): FormErrors;
  onSubmit?(values: Values): void;
  children: ReactNode;
}

/** A form that re-renders only the parts that subscribe to a changed value. */
export function AppForm<Values extends object>(props: AppFormProps<Values>) {
  const { initialValues, validate, onSubmit, children } = props;
  const [inputs] = useState(() => new Map<string, Focusable | null>());

  function listErrors(values: Values) {
    return Object.fromEntries(Object.entries(validate(values)).filter(([, error]) => error));
  }

  return (
    <InputsContext value={inputs}>
      <Form<Values>
        initialValues={initialValues}
        validate={listErrors}
        onSubmit={values => {
          onSubmit?.(values);
        }}
        subscription={NO_SUBSCRIPTION}
        render={() => children}
      />
    </InputsContext>
  );
}

/** Returns the ref callback through which an invalid submit focuses the field `name`. */
export function useInputRegistration(name: string) {
  const inputs = useContext(InputsContext);
  return (input: Focusable | null) => {
    inputs.set(name, input);
  };
}

/** Returns the submit handler. An invalid submit focuses the first error, scrolling to it. */
export function useSubmit(): () => void {
  const form = useForm();
  const inputs = useContext(InputsContext);
  const { haptics } = useServices();
  return () => {
    form.submit();
    const [firstInvalidName] = Object.keys(form.getState().errors ?? {});
    if (firstInvalidName) {
      haptics.play('warning');
      inputs.get(firstInvalidName)?.focus();
    }
  };
}

/** Asks before leaving the screen while the form differs from its initial values. */
export function UnsavedFormGuard({ isUnsaved = false }: { isUnsaved?: boolean }) {
  useUnsavedChangesGuard(useIsFormDirty() || isUnsaved);
  return null;
}

/** Returns a getter of the form's values. When they are invalid it shows why and gives null. */
export function useValidValues<Values extends object>(): () => Values | null {
  const form = useForm<Values>();
  const submit = useSubmit();
  return () => {
    const { values, hasValidationErrors } = form.getState();
    if (hasValidationErrors) {
      submit();
      return null;
    }
    return values;
  };
}
