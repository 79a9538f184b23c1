import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFER_UNITS, type OfferUnit } from '../../domain/offer';
import { createStylesHook, MIN_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PickerSheet } from '../PickerSheet';
import { Touchable } from '../Touchable';

export function OfferUnitPicker(props: { unit: OfferUnit; onSelect(unit: OfferUnit): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const unitName = t(`offer.units.${props.unit}`);

  return (
    <>
      <Touchable
        aria-label={`${t('offer.unit')}: ${unitName}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
        contentStyle={styles.pill}
      >
        <AppText variant="label" color="onTonal">
          {unitName}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={t('offer.unit')}
          options={OFFER_UNITS.map(value => ({ value, label: t(`offer.units.${value}`) }))}
          selectedValue={props.unit}
          onSelect={props.onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: 16 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 5,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: 16,
    backgroundColor: colors.tonal,
  },
}));
