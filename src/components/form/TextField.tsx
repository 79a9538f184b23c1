import { useEffect, useState } from 'react';
import { useForm } from 'react-final-form';
import { useInputRegistration } from './AppForm';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldState {
  value?: string;
  error?: string;
  touched?: boolean;
}

const SUBSCRIPTION = { value: true, error: true, touched: true };

/**
 * Stands in for `useField`, which in react-final-form 7.0.1 resets a field to its initial value
 * on mount. That would discard a value that was set while a conditional field was hidden.
 */
function useFieldState(name: string): TextFieldState {
  const form = useForm();
  const [state, setState] = useState<TextFieldState>(() => ({
    value: form.getState().values[name],
  }));
  useEffect(() => form.registerField(name, setState, SUBSCRIPTION), [form, name]);
  return state;
}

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

/** A text field of an `AppForm`. */
export function TextField(props: TextFieldProps) {
  const { name, label, hint, formatOnBlur, describeError, isValidatedLive, ...boxProps } = props;
  const form = useForm();
  const { value = '', error, touched } = useFieldState(name);
  const registerInput = useInputRegistration(name);
  const shownError = touched || (isValidatedLive && value !== '') ? error : undefined;

  function handleBlur() {
    if (formatOnBlur && !error && value.trim() !== '') {
      form.change(name, formatOnBlur(value));
    }
    form.blur(name);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={shownError && (describeError?.(shownError) ?? shownError)}
    >
      <TextBox
        aria-label={label}
        {...boxProps}
        ref={registerInput}
        value={value}
        isInvalid={shownError !== undefined}
        onChangeText={text => form.change(name, text)}
        onBlur={handleBlur}
      />
    </FieldFrame>
  );
}
