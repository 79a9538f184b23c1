import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { useDiscardConfirmation } from '../../hooks/useUnsavedChangesGuard';
import { Button } from '../Button';
import { SheetFrame, SheetPortal } from '../Sheet';
import { AppForm, type FormErrors, useSubmit } from './AppForm';

interface FrameProps {
  title: string;
  submitLabel?: string;
  onDismiss(): void;
  children: ReactNode;
}

interface FormSheetProps<Values> extends FrameProps {
  initialValues: Values;
  validate(values: Values): FormErrors;
  /** The sheet closes once this resolves. If it rejects, the sheet stays and shows an error. */
  onSave(values: Values): Promise<unknown>;
}

function FormSheetFrame({ title, submitLabel, onDismiss, children }: FrameProps) {
  const { t } = useTranslation();
  const form = useForm();
  const submit = useSubmit();
  const confirmDiscard = useDiscardConfirmation();

  async function requestDismiss() {
    if (!form.getState().dirty || (await confirmDiscard())) {
      onDismiss();
    }
  }

  return (
    <SheetFrame
      title={title}
      onDismiss={requestDismiss}
      footer={<Button label={submitLabel ?? t('actions.save')} onPress={submit} />}
    >
      {children}
    </SheetFrame>
  );
}

/** A short form in a bottom sheet. It is open for as long as it is mounted. */
export function FormSheet<Values extends object>(props: FormSheetProps<Values>) {
  const { initialValues, validate, onSave, ...frameProps } = props;
  const { runTask } = useTask();

  async function saveValues(values: Values) {
    if (await runTask(() => onSave(values))) {
      props.onDismiss();
    }
  }

  return (
    <SheetPortal>
      <AppForm initialValues={initialValues} validate={validate} onSubmit={saveValues}>
        <FormSheetFrame {...frameProps} />
      </AppForm>
    </SheetPortal>
  );
}
