import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RevisionOverdueNotice } from '../../components/EditionNotices';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { findEdition, isRevisionOverdue, OLDEST_EDITION_DATE } from '../../domain/editions';
import { type FreightTable, MODALITIES, type Modality } from '../../domain/freightTable';
import { useToday } from '../../hooks/useToday';

/** Returns each edition that supplies a floor on `date`, with the modalities that it supplies. */
function listEditionsInUse(date: string) {
  const modalitiesByEdition = new Map<FreightTable, Modality[]>();
  for (const modality of MODALITIES) {
    const edition = findEdition(date, modality);
    if (edition) {
      modalitiesByEdition.set(edition, [...(modalitiesByEdition.get(edition) ?? []), modality]);
    }
  }
  return [...modalitiesByEdition].map(([{ version, validFrom }, modalities]) => ({
    version,
    validFrom,
    modalities,
  }));
}

export function TableGroup() {
  const { t } = useTranslation();
  const today = useToday();
  const act = findEdition(today)?.version;
  if (!act) {
    const message = t('settings.table.noEdition', { date: OLDEST_EDITION_DATE });
    return <Notice tone="warning" message={message} />;
  }
  const editions = listEditionsInUse(today);
  const supersededEdition = editions.find(({ version }) => version !== act);
  const formatList = (modalities: Modality[]) =>
    modalities.join(', ').replace(/, (?=\w$)/, ` ${t('settings.table.and')} `);
  const actStatus = isRevisionOverdue(today) ? 'overdue' : 'inForce';

  return (
    <>
      <RowGroup
        title={t('settings.sections.table')}
        note={
          supersededEdition &&
          t('settings.table.supersededNote', {
            act,
            modalities: formatList(supersededEdition.modalities),
          })
        }
      >
        {editions.map(({ version, validFrom, modalities }) => {
          const status = version === act ? actStatus : 'superseded';
          return (
            <InfoRow
              key={version}
              icon="scale-balance"
              title={version}
              description={t('settings.table.scope', {
                modalities: formatList(modalities),
                validFrom,
              })}
            >
              <Badge
                label={t(`settings.table.${status}`)}
                tone={status === 'inForce' ? 'success' : 'warning'}
              />
            </InfoRow>
          );
        })}
      </RowGroup>
      <RevisionOverdueNotice date={today} />
    </>
  );
}
