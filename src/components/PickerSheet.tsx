import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../hooks/appContext';
import { OptionRow, type OptionTexts } from './OptionRow';
import { Sheet } from './Sheet';

export interface PickerOption<Value> extends OptionTexts {
  value: Value;
}

interface PickerSheetProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onDismiss(): void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A single choice. Picking an option also dismisses the sheet. */
export function PickerSheet<Value extends string | null>(props: PickerSheetProps<Value>) {
  const { title, options, selectedValue, onSelect, onDismiss, children } = props;
  const { haptics } = useServices();

  function selectValue(value: Value) {
    haptics.play('selection');
    onDismiss();
    onSelect(value);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...texts }) => (
          <OptionRow
            key={String(value)}
            {...texts}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
