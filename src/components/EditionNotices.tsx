import { useTranslation } from 'react-i18next';
import { findNewerAct, getNextRevisionDate, isRevisionOverdue } from '../domain/editions';
import type { Modality } from '../domain/freightTable';
import { Notice } from './Notice';

export function RevisionOverdueNotice({ date }: { date: string }) {
  const { t } = useTranslation();
  return (
    isRevisionOverdue(date) && (
      <Notice
        tone="warning"
        message={t('floor.revisionOverdue', { date: getNextRevisionDate() })}
      />
    )
  );
}

interface EditionNoticesProps {
  freightDate: string;
  modality: Modality;
  tableVersion: string;
}

/** Says when the edition behind a floor may not be the one in force on the freight date. */
export function EditionNotices({ freightDate, modality, tableVersion }: EditionNoticesProps) {
  const { t } = useTranslation();
  const act = findNewerAct(freightDate, tableVersion);
  return (
    <>
      {act && (
        <Notice tone="warning" message={t('floor.newerAct', { act, modality, tableVersion })} />
      )}
      <RevisionOverdueNotice date={freightDate} />
    </>
  );
}
