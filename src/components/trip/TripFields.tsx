import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { CARGO_TYPES, type CargoType, isContainerCargo } from '../../domain/freightTable';
import { NUMBER_RULES } from '../../domain/numberRules';
import { sortModalities } from '../../domain/settings';
import { useSettings } from '../../hooks/useRecords';
import { CARGO_ICONS } from '../cargoIcons';
import { AxlesField } from '../form/AxlesField';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { SwitchRow } from '../form/SwitchRow';
import { Notice } from '../Notice';
import { PickerSheet } from '../PickerSheet';
import { type TripValues, useRowChange, useTripValue } from './tripValues';

export function DistanceField() {
  const { t } = useTranslation();
  return (
    <NumberField name="distanceKm" label={t('fields.distanceKm')} rule={NUMBER_RULES.distanceKm} />
  );
}

export function CargoTypeField() {
  const { t } = useTranslation();
  const form = useForm<TripValues>();
  const changeRow = useRowChange();
  const cargoType = useTripValue('cargoType');
  const [isOpen, setIsOpen] = useState(false);

  function selectCargoType(selected: CargoType) {
    changeRow('cargoType', selected);
    if (isContainerCargo(selected) !== isContainerCargo(cargoType)) {
      form.change('emptyReturn', isContainerCargo(selected));
    }
  }

  return (
    <>
      <SelectField
        label={t('trip.cargoType')}
        icon={CARGO_ICONS[cargoType]}
        value={t(`cargoTypes.${cargoType}.name`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('trip.cargoType')}
          options={CARGO_TYPES.map(value => ({
            value,
            icon: CARGO_ICONS[value],
            label: t(`cargoTypes.${value}.name`),
            description: t(`cargoTypes.${value}.examples`),
          }))}
          selectedValue={cargoType}
          onSelect={selectCargoType}
          onDismiss={() => setIsOpen(false)}
        >
          <Notice tone="neutral" message={t('trip.mixedCargo')} />
        </PickerSheet>
      )}
    </>
  );
}

export function ModalityField() {
  const { t } = useTranslation();
  const changeRow = useRowChange();
  const modality = useTripValue('modality');
  const { favouriteModalities } = useSettings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('trip.modality')}
        value={t(`modalities.${modality}.name`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('trip.modality')}
          options={sortModalities(favouriteModalities).map(value => ({
            value,
            icon: favouriteModalities.includes(value) ? 'star' : 'table',
            label: t(`modalities.${value}.name`),
            description: t(`modalities.${value}.description`),
          }))}
          selectedValue={modality}
          onSelect={value => changeRow('modality', value)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TripAxlesField() {
  const form = useForm<TripValues>();
  return (
    <AxlesField value={useTripValue('axles')} onChange={axles => form.change('axles', axles)} />
  );
}

export function EmptyReturnField() {
  const { t } = useTranslation();
  const form = useForm<TripValues>();
  const isContainer = isContainerCargo(useTripValue('cargoType'));
  return (
    <SwitchRow
      label={t('trip.emptyReturn')}
      hint={t(isContainer ? 'trip.containerReturnHint' : 'trip.emptyReturnHint')}
      value={useTripValue('emptyReturn')}
      onChange={value => form.change('emptyReturn', value)}
    />
  );
}
