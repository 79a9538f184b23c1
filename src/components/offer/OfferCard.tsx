import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber, NUMBER_RULES, readOptionalNumber } from '../../domain/numberRules';
import { OFFER_AMOUNT_RULES, type OfferUnit } from '../../domain/offer';
import {
  listRequestedDetails,
  type OfferContext,
  type OfferDetail,
} from '../../domain/offerVerdict';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { NumberField } from '../form/NumberField';
import { SwitchRow } from '../form/SwitchRow';
import { useFormSelector } from '../form/useFormSelector';
import { layoutStyles } from '../layoutStyles';
import { OfferUnitPicker } from './OfferUnitPicker';
import type { OfferValues } from './offerValues';

interface OfferCardProps {
  /** The card asks for the details that this lacks; null lacks them all. */
  context: OfferContext | null;
  verdict: ReactNode;
}

function DetailField({ detail }: { detail: OfferDetail }) {
  const { t } = useTranslation();
  return <NumberField name={detail} label={t(`fields.${detail}`)} rule={NUMBER_RULES[detail]} />;
}

/** The offer's fields, inside a form whose values include `OfferValues`. */
export function OfferCard({ context, verdict }: OfferCardProps) {
  const { t } = useTranslation();
  const form = useForm<OfferValues>();
  const terms = useFormSelector((values: OfferValues) => ({
    unit: values.unit,
    includesTolls: values.includesTolls,
    hasAmount: values.amount !== '',
  }));
  const requestedDetails = listRequestedDetails(terms, context);
  const quantityDetail = requestedDetails.find(detail => detail !== 'tolls');

  function selectUnit(unit: OfferUnit) {
    // "8,125" is 8.125 per km but 8125 as a total, so the text is rewritten for its new rule.
    const amount = readOptionalNumber(
      form.getState().values.amount,
      OFFER_AMOUNT_RULES[terms.unit],
    );
    form.batch(() => {
      form.change('unit', unit);
      if (amount) {
        form.change('amount', formatNumber(amount, OFFER_AMOUNT_RULES[unit]));
      }
    });
  }

  return (
    <Card>
      <View style={[layoutStyles.spread, styles.header]}>
        <AppText variant="strong" role="heading">
          {t('offer.title')}
        </AppText>
        <OfferUnitPicker unit={terms.unit} onSelect={selectUnit} />
      </View>
      <Columns>
        <NumberField
          name="amount"
          label={t('offer.amount')}
          rule={OFFER_AMOUNT_RULES[terms.unit]}
        />
        {quantityDetail && <DetailField key={quantityDetail} detail={quantityDetail} />}
      </Columns>
      {terms.hasAmount && verdict}
      {(terms.hasAmount || terms.includesTolls) && (
        <SwitchRow
          label={t('offer.includesTolls')}
          hint={terms.includesTolls ? undefined : t('offer.includesTollsHint')}
          value={terms.includesTolls}
          onChange={value => form.change('includesTolls', value)}
        />
      )}
      {requestedDetails.includes('tolls') && <DetailField detail="tolls" />}
    </Card>
  );
}

// The picker's touch target is taller than the title, so the row gives the excess back.
const styles = StyleSheet.create({ header: { marginTop: -12, marginBottom: -16 } });
