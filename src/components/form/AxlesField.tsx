import { useTranslation } from 'react-i18next';
import { AXLE_COUNTS, type AxleCount } from '../../domain/freightTable';
import { ChoiceChips } from './ChoiceChips';
import { FieldFrame } from './FieldFrame';

export function AxlesField(props: { value: AxleCount; onChange(value: AxleCount): void }) {
  const { t } = useTranslation();
  const label = t('axles.label');
  const options = AXLE_COUNTS.map(axles => ({
    value: axles,
    label: String(axles),
    accessibilityLabel: t('axles.count', { axles }),
  }));
  return (
    <FieldFrame
      label={label}
      hint={t('axles.hint', { example: t(`axles.examples.axles${props.value}`) })}
    >
      <ChoiceChips label={label} options={options} {...props} />
    </FieldFrame>
  );
}
