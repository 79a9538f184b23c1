import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { OLDEST_EDITION_DATE } from '../../domain/editions';
import { EditionNotices } from '../EditionNotices';
import { Notice } from '../Notice';
import { type TripValues, useFloorRow } from './tripValues';

/** Says why the form's values have no floor, or why their edition may not be the current one. */
export function FloorRowNotices() {
  const { t } = useTranslation();
  const form = useForm<TripValues>();
  const { rowKey, lookup } = useFloorRow();

  if (lookup.status === 'found') {
    return <EditionNotices {...rowKey} tableVersion={lookup.tableVersion} />;
  }
  if (lookup.status === 'noEdition') {
    return <Notice tone="danger" message={t('trip.dateTooOld', { date: OLDEST_EDITION_DATE })} />;
  }
  const axles = lookup.substituteAxles;
  if (axles === null) {
    return <Notice tone="warning" title={t('trip.missingRow')} />;
  }
  return (
    <Notice
      tone="warning"
      title={t('trip.missingRow')}
      message={t('trip.substituteAxles', { axles })}
      action={{ label: t('trip.useAxles', { axles }), onPress: () => form.change('axles', axles) }}
    />
  );
}
