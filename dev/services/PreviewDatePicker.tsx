import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { SheetFrame, SheetPortal } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/services/types';
import { CONTROL_RADIUS, useAppTheme } from '../../src/theme/theme';

function DateSheet({ date, confirmLabel, onConfirm, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const { dark, tokens } = useAppTheme();
  const [value, setValue] = useState(date);
  const title = t('dates.choose');
  const inputStyle = {
    padding: 14,
    font: '17px Roboto, sans-serif',
    color: tokens.text,
    background: tokens.card,
    border: `1px solid ${tokens.fieldBorder}`,
    borderRadius: CONTROL_RADIUS,
    colorScheme: dark ? 'dark' : 'light',
  };
  return (
    <SheetFrame
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={confirmLabel} disabled={!value} onPress={() => onConfirm(value)} />}
    >
      <input
        type="date"
        max="9999-12-31"
        aria-label={title}
        value={value}
        onChange={event => setValue(event.target.value)}
        style={inputStyle}
      />
    </SheetFrame>
  );
}

export function PreviewDatePicker(props: DatePickerProps) {
  return (
    <SheetPortal>
      <DateSheet {...props} />
    </SheetPortal>
  );
}
