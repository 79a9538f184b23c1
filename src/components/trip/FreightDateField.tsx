import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OLDEST_EDITION_DATE } from '../../domain/editions';
import { useServices } from '../../hooks/appContext';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { Button } from '../Button';
import { SelectField } from '../form/SelectField';
import { useFloorRow, useRowChange } from './tripValues';

export function FreightDateField() {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const changeRow = useRowChange();
  const { rowKey, lookup } = useFloorRow();
  const [isOpen, setIsOpen] = useState(false);
  const [isRefused, setIsRefused] = useState(false);
  const isToday = rowKey.freightDate === today;

  function selectDate(date: string) {
    setIsOpen(false);
    setIsRefused(date < OLDEST_EDITION_DATE);
    if (date >= OLDEST_EDITION_DATE) {
      changeRow('freightDate', date);
    }
  }

  return (
    <>
      <SelectField
        label={t('trip.freightDate')}
        icon="calendar-outline"
        value={formatDate(rowKey.freightDate, i18n.language)}
        detail={isToday ? t('dates.today') : undefined}
        hint={lookup.status === 'noEdition' ? undefined : lookup.tableVersion}
        error={isRefused ? t('trip.dateTooOld', { date: OLDEST_EDITION_DATE }) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {!isToday && (
        <Button variant="tonal" label={t('trip.useToday')} onPress={() => selectDate(today)} />
      )}
      {isOpen && (
        <DatePicker
          date={rowKey.freightDate}
          languageTag={i18n.language}
          confirmLabel={t('actions.confirm')}
          cancelLabel={t('actions.cancel')}
          onConfirm={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
