import { useTranslation } from 'react-i18next';
import { AppForm } from '../../components/form/AppForm';
import { toOfferValues, validateOffer } from '../../components/offer/offerValues';
import { Screen } from '../../components/Screen';
import { RecordPlaceholder } from '../../components/StorageStates';
import type { Calculation } from '../../domain/calculation';
import { getOfferContext } from '../../domain/offerVerdict';
import { useStores } from '../../hooks/appContext';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { ResultView } from './ResultView';

function ResultForm({ calculation, isDraft }: { calculation: Calculation; isDraft: boolean }) {
  return (
    <AppForm
      initialValues={toOfferValues(calculation.offer)}
      validate={values => validateOffer(values, getOfferContext(calculation))}
    >
      <ResultView calculation={calculation} isDraft={isDraft} />
    </AppForm>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const { calculationId, draft } = route.params;
  const { record, status, retry } = useRecord(useStores().calculations, calculationId);
  const calculation = draft ?? record;

  if (!calculation) {
    return (
      <Screen title={t('result.title')} isScrollable={false}>
        <RecordPlaceholder status={status} onRetry={retry} />
      </Screen>
    );
  }
  return <ResultForm key={calculationId} calculation={calculation} isDraft={draft !== undefined} />;
}
