import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AppForm, UnsavedFormGuard, useSubmit } from '../../components/form/AppForm';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { type IssuerDetails, MAX_PARTY_NAME_LENGTH } from '../../domain/quote';
import { useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useSingleton } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';
import { formatIssuerField, normalizeIssuer, validateIssuer } from './issuerForm';

const MAX_CODE_LENGTH = 30;

function IssuerFields({ isSaving }: { isSaving: boolean }) {
  const { t } = useTranslation();
  const submit = useSubmit();
  return (
    <Screen
      title={t('issuerForm.title')}
      footer={<Button label={t('actions.save')} isLoading={isSaving} onPress={submit} />}
    >
      <AppText variant="note" color="textSecondary">
        {t('issuerForm.introduction')}
      </AppText>
      <Card>
        <TextField
          name="name"
          label={t('issuerForm.name')}
          maxLength={MAX_PARTY_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          name="taxId"
          label={t('issuerForm.taxId')}
          hint={t('issuerForm.taxIdHint')}
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          formatOnBlur={text => formatIssuerField('taxId', text)}
        />
        <TextField
          name="rntrc"
          label={t('issuerForm.rntrc')}
          hint={t('issuerForm.rntrcHint')}
          maxLength={MAX_CODE_LENGTH}
          inputMode="numeric"
          autoComplete="off"
          formatOnBlur={text => formatIssuerField('rntrc', text)}
        />
        <TextField
          name="phone"
          label={t('issuerForm.phone')}
          hint={t('issuerForm.phoneHint')}
          maxLength={MAX_CODE_LENGTH}
          inputMode="tel"
          autoComplete="tel"
          formatOnBlur={text => formatIssuerField('phone', text)}
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}

export function IssuerScreen({ navigation }: ScreenProps<'Issuer'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const issuer = useSingleton(stores.issuer);
  const { showSuccess } = useFeedback();
  const { runTask, isRunning } = useTask();
  const [isSaved, setIsSaved] = useState(false);

  // Going back waits for the render that removes the guard, which would otherwise ask to discard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveIssuer(values: IssuerDetails) {
    if (await runTask(() => stores.issuer.update(normalizeIssuer(values)))) {
      showSuccess(t('issuerForm.saved'));
      setIsSaved(true);
    }
  }

  return (
    <AppForm
      initialValues={issuer}
      validate={values => validateIssuer(values, t)}
      onSubmit={saveIssuer}
    >
      {!isSaved && <UnsavedFormGuard />}
      <IssuerFields isSaving={isRunning} />
    </AppForm>
  );
}
