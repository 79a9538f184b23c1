import { useTranslation } from 'react-i18next';
import { AmountPanel } from '../../components/AmountPanel';
import { useFloorRow, useLiveFloor } from '../../components/trip/tripValues';
import { calculateMinimumPerKm } from '../../domain/offer';
import { formatFloorFormula } from '../../i18n/describeCalculation';

const NO_FLOOR_REASONS = {
  found: 'trip.enterDistance',
  missingRow: 'trip.missingRowShort',
  noEdition: 'trip.noTable',
} as const;

export function FloorPanel() {
  const { t } = useTranslation();
  const { rowKey, lookup } = useFloorRow();
  const floor = useLiveFloor();
  const label = `${t('floor.label')} · ${t('floor.table', { modality: rowKey.modality })}`;

  if (!floor) {
    return <AmountPanel label={label} amount={null} summary={t(NO_FLOOR_REASONS[lookup.status])} />;
  }
  return (
    <AmountPanel
      label={label}
      amount={floor.floorValue}
      summary={t('floor.minimumPerKm', {
        rate: calculateMinimumPerKm(floor.floorValue, floor.distanceKm),
      })}
      detail={formatFloorFormula(floor)}
    />
  );
}
