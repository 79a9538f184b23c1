import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../domain/decimal';
import type { Offer } from '../../domain/offer';
import {
  judgeOffer,
  listRequestedDetails,
  type OfferContext,
  type OfferVerdict,
} from '../../domain/offerVerdict';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeVerdict } from '../../i18n/describeCalculation';
import { useFormSelector } from '../form/useFormSelector';
import { layoutStyles } from '../layoutStyles';
import { Notice } from '../Notice';
import { ValueRow } from '../ValueRow';
import { readOffer } from './offerValues';

function Verdict({ offer, verdict }: { offer: Offer; verdict: OfferVerdict }) {
  const { t } = useTranslation();
  const { tone, title, message, minimumLabel, minimumAmount } = describeVerdict(offer, verdict, t);
  useAnnouncement(`${title}. ${message}`);

  return (
    <View role="status" style={layoutStyles.stack}>
      <Notice tone={tone} title={title} message={message} />
      {offer.unit !== 'total' && (
        <ValueRow label={t('offer.total')} value={formatMoney(verdict.totalValue)} />
      )}
      {offer.includesTolls && (
        <ValueRow label={t('offer.freight')} value={formatMoney(verdict.freightValue)} />
      )}
      <ValueRow isStrong label={minimumLabel} value={minimumAmount} />
    </View>
  );
}

/** The verdict on the enclosing form's offer, or what is still needed to give one. */
export function OfferVerdictView({ context }: { context: OfferContext }) {
  const { t } = useTranslation();
  const offer = useFormSelector(readOffer);
  if (!offer) {
    return null;
  }
  const verdict = judgeOffer(offer, context);
  if (verdict) {
    return <Verdict offer={offer} verdict={verdict} />;
  }
  const missingDetail = listRequestedDetails(offer, context).find(detail => !Number(offer[detail]));
  return missingDetail && <Notice tone="info" message={t(`offer.missing.${missingDetail}`)} />;
}
