import type { ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { formatNumber, NUMBER_RULES, readOptionalNumber } from '../../domain/numberRules';
import { OFFER_AMOUNT_RULES, OFFER_UNITS, type OfferUnit } from '../../domain/offer';
import {
  listRequestedDetails,
  type OfferContext,
  type OfferDetail,
} from '../../domain/offerVerdict';
import { Card } from '../Card';
import { Columns } from '../Columns';
import { ChoiceChips } from '../form/ChoiceChips';
import { NumberField } from '../form/NumberField';
import { SwitchRow } from '../form/SwitchRow';
import { useFormSelector } from '../form/useFormSelector';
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
    <Card title={t('offer.title')}>
      <ChoiceChips
        label={t('offer.unit')}
        options={OFFER_UNITS.map(value => ({ value, label: t(`offer.units.${value}`) }))}
        value={terms.unit}
        onChange={selectUnit}
      />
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
