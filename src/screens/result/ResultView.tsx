import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EditionNotices } from '../../components/EditionNotices';
import { NameSheet } from '../../components/form/NameSheet';
import { Notice } from '../../components/Notice';
import { OfferCard } from '../../components/offer/OfferCard';
import { OfferVerdictView } from '../../components/offer/OfferVerdictView';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { type Calculation, MAX_TITLE_LENGTH } from '../../domain/calculation';
import { getOfferContext } from '../../domain/offerVerdict';
import { findReplacingAct } from '../../domain/priceCalculation';
import { isRaisedToFloor } from '../../domain/pricing';
import { useToday } from '../../hooks/useToday';
import { BreakdownCard } from './BreakdownCard';
import { ComparisonCard } from './ComparisonCard';
import { FloorWorkingCard } from './FloorWorkingCard';
import { RecalculateSheet } from './RecalculateSheet';
import { ResultPanel } from './ResultPanel';
import { useResultActions } from './useResultActions';

type OpenSheet = { name: 'menu' } | { name: 'rename' | 'recalculate'; current: Calculation };

function ResultCards({ calculation }: { calculation: Calculation }) {
  const { t } = useTranslation();
  const offerContext = getOfferContext(calculation);
  return (
    <>
      <EditionNotices {...calculation} />
      {calculation.kind === 'full' && (
        <>
          {isRaisedToFloor(calculation.result) && (
            <Notice
              tone="warning"
              message={t('result.raisedToFloor', {
                priceWithMargin: calculation.result.priceWithMargin,
              })}
            />
          )}
          <BreakdownCard calculation={calculation} />
          <ComparisonCard calculation={calculation} />
        </>
      )}
      <OfferCard context={offerContext} verdict={<OfferVerdictView context={offerContext} />} />
      <FloorWorkingCard calculation={calculation} />
    </>
  );
}

export function ResultView({
  calculation,
  isDraft,
}: {
  calculation: Calculation;
  isDraft: boolean;
}) {
  const { t } = useTranslation();
  const actions = useResultActions(calculation, isDraft);
  const replacingAct = findReplacingAct(calculation, useToday());
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function openSheet(name: 'rename' | 'recalculate') {
    const current = actions.getCurrent();
    setSheet(current && { name, current });
  }

  function closeMenuThen(action: () => void) {
    return () => {
      closeSheet();
      action();
    };
  }

  async function openRenameSheet() {
    if (await actions.confirmImplicitSave()) {
      openSheet('rename');
    }
  }

  return (
    <Screen
      title={calculation.title}
      actions={[
        { icon: 'share-variant', label: t('share.action'), onPress: actions.shareAsText },
        {
          icon: 'dots-vertical',
          label: t('result.moreActions'),
          onPress: () => setSheet({ name: 'menu' }),
        },
      ]}
      panel={<ResultPanel calculation={calculation} />}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t('actions.edit')} onPress={actions.editCalculation} />
          <Button
            variant={actions.hasUnsavedChanges ? 'tonal' : 'primary'}
            label={t('result.generatePdf')}
            onPress={actions.generatePdf}
          />
          <Button
            label={t(actions.hasUnsavedChanges ? 'actions.save' : 'result.saved')}
            disabled={!actions.hasUnsavedChanges}
            onPress={() => actions.saveVersion(actions.getCurrent())}
          />
        </ButtonRow>
      }
    >
      {replacingAct && (
        <Notice
          tone="info"
          icon="history"
          message={t('result.tableChanged', { act: replacingAct })}
          action={{ label: t('result.recalculate'), onPress: () => openSheet('recalculate') }}
        />
      )}
      <ResultCards calculation={calculation} />

      {sheet?.name === 'menu' && (
        <Sheet title={calculation.title} onDismiss={closeSheet}>
          <View>
            <OptionRow
              icon="pencil-outline"
              label={t('result.rename')}
              onPress={closeMenuThen(openRenameSheet)}
            />
            {actions.isStored && (
              <>
                <OptionRow
                  icon="content-copy"
                  label={t('result.duplicate')}
                  description={t('result.duplicateHint')}
                  onPress={closeMenuThen(actions.duplicateCalculation)}
                />
                <OptionRow
                  icon="trash-can-outline"
                  label={t('actions.delete')}
                  onPress={closeMenuThen(actions.deleteCalculation)}
                />
              </>
            )}
          </View>
        </Sheet>
      )}
      {sheet?.name === 'rename' && (
        <NameSheet
          title={t('result.rename')}
          label={t('result.titleLabel')}
          initialName={calculation.title}
          maxLength={MAX_TITLE_LENGTH}
          onSave={title => actions.saveTitle(sheet.current, title)}
          onDismiss={closeSheet}
        />
      )}
      {sheet?.name === 'recalculate' && (
        <RecalculateSheet
          calculation={sheet.current}
          onReplace={async version => (await actions.saveVersion(version)) && closeSheet()}
          onDismiss={closeSheet}
        />
      )}
    </Screen>
  );
}
