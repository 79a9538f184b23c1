import { useTranslation } from 'react-i18next';
import { useSubmit } from './AppForm';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

interface NameFieldProps {
  label: string;
  maxLength: number;
}

interface NameSheetProps extends NameFieldProps {
  title: string;
  initialName: string;
  onSave(name: string): Promise<unknown>;
  onDismiss(): void;
}

function NameField(props: NameFieldProps) {
  const submit = useSubmit();
  return <TextField {...props} name="name" autoFocus selectTextOnFocus onSubmitEditing={submit} />;
}

/** Asks for one required line of text, such as a title. */
export function NameSheet(props: NameSheetProps) {
  const { title, initialName, label, maxLength, onSave, onDismiss } = props;
  const { t } = useTranslation();
  return (
    <FormSheet
      title={title}
      initialValues={{ name: initialName }}
      validate={({ name }) => ({ name: name.trim() ? null : t('numberErrors.required') })}
      onSave={({ name }) => onSave(name.trim())}
      onDismiss={onDismiss}
    >
      <NameField label={label} maxLength={maxLength} />
    </FormSheet>
  );
}
