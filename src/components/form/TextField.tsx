import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-final-form';
import { TextInput } from 'react-native';
import { useInputRegistration } from './AppForm';
import { FieldFrame } from './FieldFrame';
import { type InputProps, TextBox, type TextBoxProps } from './TextBox';
import { useFormSelector } from './useFormSelector';

interface TextFieldProps extends Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur'> {
  name: string;
  label: string;
  hint?: string;
  /** Rewrites a valid text on blur, to show how it was understood. */
  formatOnBlur?(text: string): string;
  /** Turns the form's error into a message, where it is a code. */
  describeError?(error: string): string;
  /** Shows an error while the user is still typing, instead of on blur or submit. */
  isValidatedLive?: boolean;
}

/**
 * Registers the field and returns the error to show. It does not use `useField`, which in
 * react-final-form 7.0.1 resets a field to its initial value on mount. That would discard a value
 * that was set while a conditional field was hidden.
 */
function useShownError(name: string, isValidatedLive = false): string | undefined {
  const form = useForm();
  const [shownError, setShownError] = useState<string>();
  useEffect(
    () =>
      form.registerField(
        name,
        ({ value, error, touched }) =>
          setShownError(touched || (isValidatedLive && value) ? error : undefined),
        { value: true, error: true, touched: true },
      ),
    [form, name, isValidatedLive],
  );
  return shownError;
}

/** Only this input follows the typed text, so a keystroke leaves the rest of the field alone. */
function createFormInput(name: string) {
  return function FormInput(props: InputProps) {
    const value = useFormSelector((values: Record<string, string>) => values[name]);
    return <TextInput {...props} value={value} />;
  };
}

/** A text field of an `AppForm`. */
export function TextField(props: TextFieldProps) {
  const { name, label, hint, formatOnBlur, describeError, isValidatedLive, ...boxProps } = props;
  const form = useForm();
  const error = useShownError(name, isValidatedLive);
  const registerInput = useInputRegistration(name);
  const Input = useMemo(() => createFormInput(name), [name]);

  function handleBlur() {
    const field = form.getFieldState(name);
    if (formatOnBlur && field?.valid && field.value.trim() !== '') {
      form.change(name, formatOnBlur(field.value));
    }
    form.blur(name);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error && (describeError?.(error) ?? error)}>
      <TextBox
        aria-label={label}
        {...boxProps}
        Input={Input}
        ref={registerInput}
        isInvalid={error !== undefined}
        onChangeText={text => form.change(name, text)}
        onBlur={handleBlur}
      />
    </FieldFrame>
  );
}
