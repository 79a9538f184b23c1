import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useFormSelector } from '../../components/form/useFormSelector';
import type { Calculation } from '../../domain/calculation';
import { NUMBER_RULES, readNumber } from '../../domain/numberRules';
import { formatQuoteNumber, MAX_NOTES_LENGTH, MAX_PARTY_NAME_LENGTH } from '../../domain/quote';
import { calculateQuoteAmounts } from '../../domain/quoteAmounts';
import { useServices, useStores } from '../../hooks/appContext';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { saveQuote } from '../../stores/saveQuote';
import {
  createQuoteValues,
  type QuoteFormValues,
  readQuoteTerms,
  validateQuote,
} from './quoteForm';

function ValidityField() {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const { input, meta } = useField<string>('validUntil');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: string) {
    setIsPickerOpen(false);
    input.onChange(date);
  }

  return (
    <>
      <SelectField
        icon="calendar-outline"
        label={t('quoteDocument.validUntil')}
        value={formatDate(input.value, i18n.language)}
        error={meta.error}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DatePicker
          date={input.value}
          languageTag={i18n.language}
          confirmLabel={t('actions.confirm')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function IcmsField({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const text = useFormSelector((values: QuoteFormValues) => values.icmsPct);
  const { value } = readNumber(text, NUMBER_RULES.icmsPct);
  const { total } = calculateQuoteAmounts(calculation, value ?? 0);
  return (
    <NumberField
      name="icmsPct"
      label={t('quoteForm.icms')}
      rule={NUMBER_RULES.icmsPct}
      hint={t('quoteForm.icmsHint', { total })}
    />
  );
}

export function QuoteSheet(props: { calculation: Calculation; onDismiss(): void }) {
  const { calculation, onDismiss } = props;
  const { quote } = calculation;
  const { t } = useTranslation();
  const stores = useStores();
  const today = useToday();
  const [initialValues] = useState(() => createQuoteValues(quote, today));

  return (
    <FormSheet
      title={
        quote
          ? t('quoteDocument.numberedName', { number: formatQuoteNumber(quote) })
          : t('quoteForm.newTitle')
      }
      initialValues={initialValues}
      validate={values => validateQuote(values, today, t)}
      onSave={values =>
        saveQuote(stores, calculation.id, { ...readQuoteTerms(values), issuedOn: today })
      }
      onDismiss={onDismiss}
    >
      <TextField
        name="clientName"
        label={t('quoteDocument.client')}
        maxLength={MAX_PARTY_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ValidityField />
      <IcmsField calculation={calculation} />
      <TextField
        name="notes"
        label={t('quoteForm.notes')}
        hint={t('quoteForm.notesHint')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
