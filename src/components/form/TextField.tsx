import { useField } from 'react-final-form';
import { useInputRegistration } from './AppForm';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

const SUBSCRIPTION = { value: true, error: true, touched: true };

/** Keeps an emptied field as '' instead of removing it from the form's values. */
const keepText = (text: string) => text;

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
  const { input, meta } = useField<string>(name, { subscription: SUBSCRIPTION, parse: keepText });
  const registerInput = useInputRegistration(name);
  const isErrorShown = !!meta.error && (meta.touched || (isValidatedLive && input.value !== ''));

  function handleBlur() {
    if (formatOnBlur && !meta.error && input.value.trim() !== '') {
      input.onChange(formatOnBlur(input.value));
    }
    input.onBlur();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={isErrorShown ? (describeError?.(meta.error) ?? meta.error) : undefined}
    >
      <TextBox
        aria-label={label}
        {...boxProps}
        ref={registerInput}
        value={input.value}
        isInvalid={isErrorShown}
        onChangeText={input.onChange}
        onBlur={handleBlur}
      />
    </FieldFrame>
  );
}
