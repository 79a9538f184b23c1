import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { OfferCard } from '../../components/offer/OfferCard';
import { OfferVerdictView } from '../../components/offer/OfferVerdictView';
import { FloorRowNotices } from '../../components/trip/FloorRowNotices';
import { FreightDateField } from '../../components/trip/FreightDateField';
import {
  CargoTypeField,
  DistanceField,
  EmptyReturnField,
  ModalityField,
  TripAxlesField,
} from '../../components/trip/TripFields';
import { useFloorRow, useLiveFloor, useTripValue } from '../../components/trip/tripValues';
import { isContainerCargo } from '../../domain/freightTable';
import { createFloorContext } from '../../domain/offerVerdict';
import { useToday } from '../../hooks/useToday';
import type { QuickValues } from './quickValues';

function LiveVerdict() {
  const floor = useLiveFloor();
  return (
    floor && <OfferVerdictView context={createFloorContext(floor.floorValue, floor.distanceKm)} />
  );
}

function ActCaption() {
  const { lookup } = useFloorRow();
  return (
    lookup.status !== 'noEdition' && (
      <AppText variant="caption" color="textMuted" style={layoutStyles.centeredText}>
        {lookup.tableVersion}
      </AppText>
    )
  );
}

/** The rarely changed values. They start open when one of them is not at its default. */
function MoreOptions({ hasEmptyReturn }: { hasEmptyReturn: boolean }) {
  const { t } = useTranslation();
  const form = useForm<QuickValues>();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(() => {
    const { modality, freightDate, emptyReturn } = form.getState().values;
    return modality !== 'A' || freightDate !== today || (emptyReturn && hasEmptyReturn);
  });

  if (!isOpen) {
    return (
      <>
        <Button
          variant="text"
          icon="tune-variant"
          label={t('quick.moreOptions')}
          onPress={() => setIsOpen(true)}
        />
        <ActCaption />
      </>
    );
  }
  return (
    <Card>
      <ModalityField />
      <FreightDateField />
      {hasEmptyReturn && <EmptyReturnField />}
    </Card>
  );
}

export function QuickFields() {
  const isContainer = isContainerCargo(useTripValue('cargoType'));
  return (
    <>
      <CargoTypeField />
      <DistanceField />
      <TripAxlesField />
      <FloorRowNotices />
      {isContainer && <EmptyReturnField />}
      <OfferCard context={null} verdict={<LiveVerdict />} />
      <MoreOptions hasEmptyReturn={!isContainer} />
    </>
  );
}
