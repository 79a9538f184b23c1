import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/NumberField';
import { NUMBER_RULES } from '../../domain/numberRules';
import type { NumberName } from './fullValues';

export function CostField({ name, hint }: { name: NumberName; hint?: string }) {
  const { t } = useTranslation();
  return (
    <NumberField name={name} label={t(`fields.${name}`)} rule={NUMBER_RULES[name]} hint={hint} />
  );
}
