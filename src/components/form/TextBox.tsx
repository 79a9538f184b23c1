import {
  type ComponentType,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { MIN_TARGET_SIZE, useColors } from '../../theme/theme';
import { useFieldStyles } from './FieldFrame';

export interface Focusable {
  focus(): void;
}

export type InputProps = TextInputProps & { ref: Ref<TextInput> };

export interface TextBoxProps extends TextInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Renders the input, for a caller whose input subscribes to its own value. */
  Input?: ComponentType<InputProps>;
  ref?: Ref<Focusable>;
}

/** A bordered text input. A tap anywhere in the box, its unit included, focuses it. */
export function TextBox(props: TextBoxProps) {
  const { isInvalid, leading, trailing, Input = TextInput, autoFocus, ref, ...inputProps } = props;
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focus = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);

  // On iOS, `autoFocus` ignores `selectTextOnFocus`, and only the focus command honours it.
  const isFocusedByCommand = autoFocus && Platform.OS === 'ios';
  useEffect(() => {
    if (isFocusedByCommand) {
      inputRef.current?.focus();
    }
  }, [isFocusedByCommand]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focus}
      style={[
        fieldStyles.box,
        fieldStyles.boxContent,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
      ]}
    >
      {leading}
      <View style={styles.inputFrame}>
        <Input
          {...inputProps}
          ref={inputRef}
          autoFocus={autoFocus && !isFocusedByCommand}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          cursorColor={colors.onTonal}
          style={[
            styles.input,
            inputProps.multiline ? styles.multiline : styles.singleLine,
            { color: colors.text },
          ]}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  inputFrame: { flex: 1, minHeight: MIN_TARGET_SIZE },
  input: { padding: 0, fontSize: 17, fontVariant: ['tabular-nums'] },
  // Out of the flow, so that a keystroke does not lay out the form again.
  singleLine: { position: 'absolute', top: 0, left: 0, width: '100%', height: MIN_TARGET_SIZE },
  multiline: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
