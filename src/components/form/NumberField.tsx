import { useTranslation } from 'react-i18next';
import {
  formatNumber,
  formatQuantity,
  type NumberError,
  type NumberRule,
  readNumber,
} from '../../domain/numberRules';
import { AppText } from '../AppText';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 24;

interface NumberFieldProps {
  name: string;
  label: string;
  rule: NumberRule;
  hint?: string;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
}

function Affix({ text }: { text: string }) {
  return (
    <AppText color="textMuted" maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
}

/** The one numeric input. The form's `validate` gives it `readNumber(text, rule).error`. */
export function NumberField({ rule, ...props }: NumberFieldProps) {
  const { t } = useTranslation();

  function describeError(error: string) {
    return t(`numberErrors.${error as NumberError}`, {
      min: formatNumber(rule.min, rule),
      max: formatQuantity(rule.max, rule),
      places: rule.maxPlaces,
    });
  }

  function formatOnBlur(text: string) {
    const { value } = readNumber(text, rule);
    return value ? formatNumber(value, rule) : text;
  }

  return (
    <TextField
      {...props}
      isValidatedLive
      selectTextOnFocus={props.autoFocus}
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={rule.min === 0 ? formatNumber(0, rule) : undefined}
      leading={rule.isMoney && <Affix text="R$" />}
      trailing={rule.unit && <Affix text={rule.unit} />}
      describeError={describeError}
      formatOnBlur={formatOnBlur}
    />
  );
}
