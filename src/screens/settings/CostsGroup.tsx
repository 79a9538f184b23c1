import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../components/form/AppForm';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { RowGroup } from '../../components/RowGroup';
import {
  formatOptionalNumber,
  formatQuantity,
  NUMBER_RULES,
  readNumber,
  readValidNumber,
} from '../../domain/numberRules';
import { useStores } from '../../hooks/appContext';
import { useSettings } from '../../hooks/useRecords';
import { SettingsRow } from './SettingsRow';

const COST_ROWS = [
  { name: 'dieselPrice', icon: 'gas-station' },
  { name: 'consumptionKmL', icon: 'speedometer' },
  { name: 'otherPerKm', icon: 'tire' },
  { name: 'adValoremPct', icon: 'shield-check' },
  { name: 'marginPct', icon: 'percent' },
] as const;

type CostName = (typeof COST_ROWS)[number]['name'];

function CostField({ name }: { name: CostName }) {
  const { t } = useTranslation();
  return (
    <NumberField
      name="text"
      label={t(`fields.${name}`)}
      hint={t(`settings.costs.${name}.hint`)}
      rule={NUMBER_RULES[name]}
      autoFocus
      onSubmitEditing={useSubmit()}
    />
  );
}

function CostSheet({ name, onDismiss }: { name: CostName; onDismiss(): void }) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const rule = NUMBER_RULES[name];
  return (
    <FormSheet
      title={t(`settings.costs.${name}.title`)}
      initialValues={{ text: formatOptionalNumber(settings.getValue()[name], rule) }}
      validate={({ text }) => ({ text: readNumber(text, rule).error })}
      onSave={({ text }) => settings.update({ [name]: readValidNumber(text, rule) })}
      onDismiss={onDismiss}
    >
      <CostField name={name} />
    </FormSheet>
  );
}

export function CostsGroup() {
  const { t } = useTranslation();
  const settings = useSettings();
  const [editedName, setEditedName] = useState<CostName | null>(null);

  return (
    <>
      <RowGroup title={t('settings.sections.costs')} note={t('settings.costsNote')}>
        {COST_ROWS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            title={t(`fields.${name}`)}
            value={formatQuantity(settings[name], NUMBER_RULES[name])}
            onPress={() => setEditedName(name)}
          />
        ))}
      </RowGroup>
      {editedName && <CostSheet name={editedName} onDismiss={() => setEditedName(null)} />}
    </>
  );
}
