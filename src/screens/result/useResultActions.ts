import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useValidValues } from '../../components/form/AppForm';
import { useIsFormDirty } from '../../components/form/useFormSelector';
import { type OfferValues, readOffer, toOfferValues } from '../../components/offer/offerValues';
import type { Calculation } from '../../domain/calculation';
import { useServices, useStores } from '../../hooks/appContext';
import {
  useCalculationDeletion,
  useCalculationSave,
  useCalculationShare,
} from '../../hooks/useCalculationActions';
import { useFeedback } from '../../hooks/useFeedback';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { createIdentity } from '../../stores/createIdentity';
import { saveCalculation } from '../../stores/saveCalculation';

const CALCULATOR_SCREENS = ['QuickCalculator', 'FullCalculator'];

/** What the user can do with a result. Each action includes the offer as currently typed. */
export function useResultActions(calculation: Calculation, isDraft: boolean) {
  const navigation = useNavigation<ScreenProps<'Result'>['navigation']>();
  const { t } = useTranslation();
  const form = useForm<OfferValues>();
  const { clock } = useServices();
  const stores = useStores();
  const { requestConfirmation } = useFeedback();
  const today = useToday();
  const getOfferValues = useValidValues<OfferValues>();
  const saveWithFeedback = useCalculationSave();
  const shareCalculation = useCalculationShare();
  const deleteCalculation = useCalculationDeletion();
  const isOfferEdited = useIsFormDirty();
  const isAboveItsForm = useNavigationState(state =>
    state.routes.some(({ name }) => name === 'FullCalculator'),
  );
  const isStored = stores.calculations.findRecord(calculation.id) !== undefined;
  const hasUnsavedChanges = isDraft || isOfferEdited;

  // Going back to the form that made a draft loses nothing.
  useUnsavedChangesGuard(isOfferEdited || (isDraft && !isAboveItsForm));

  /** Returns null, and shows why, while the offer has an invalid field. */
  function getCurrent(): Calculation | null {
    const values = getOfferValues();
    return values && { ...calculation, offer: readOffer(values) };
  }

  function closeScreens(names: string[]) {
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) => !names.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  /** Drops the draft and the forms behind it, so that going back leaves the flow. */
  function showSavedRecord({ offer }: Calculation) {
    form.initialize(toOfferValues(offer));
    navigation.setParams({ draft: undefined });
    closeScreens(CALCULATOR_SCREENS);
  }

  async function saveVersion(version: Calculation | null): Promise<boolean> {
    const isSaved = version !== null && (await saveWithFeedback(version));
    if (isSaved) {
      showSavedRecord(version);
    }
    return isSaved;
  }

  /** For an action that saves as a side effect: asks before a draft replaces the stored record. */
  async function confirmImplicitSave(): Promise<boolean> {
    return (
      !(isDraft && isStored) ||
      requestConfirmation({
        title: t('result.replaceTitle'),
        message: t('result.replaceMessage'),
        confirmLabel: t('actions.save'),
      })
    );
  }

  function openCalculator(edited: Calculation, isUnsaved: boolean) {
    if (edited.kind === 'quick') {
      navigation.navigate('QuickCalculator', { calculation: edited });
    } else {
      navigation.navigate('FullCalculator', { calculation: edited, isUnsaved }, { pop: true });
    }
  }

  return {
    hasUnsavedChanges,
    getCurrent,
    saveVersion,
    isStored,
    confirmImplicitSave,

    /** Rejects when the write fails. */
    async saveTitle(current: Calculation, title: string) {
      await saveCalculation(stores, { ...current, title, hasCustomTitle: true }, today);
      showSavedRecord(current);
    },

    editCalculation() {
      const current = getCurrent();
      if (current) {
        openCalculator(current, isAboveItsForm);
      }
    },

    shareAsText() {
      const current = getCurrent();
      if (current) {
        shareCalculation(current);
      }
    },

    async generatePdf() {
      const isSaved =
        !hasUnsavedChanges || ((await confirmImplicitSave()) && (await saveVersion(getCurrent())));
      if (isSaved) {
        navigation.navigate('PdfPreview', { calculationId: calculation.id });
      }
    },

    /** Unsaved changes go to the copy, and the stored record stays as it is. */
    duplicateCalculation() {
      const current = getCurrent();
      if (current) {
        const offer = isOfferEdited ? current.offer : null;
        const copy = {
          ...current,
          ...createIdentity(clock),
          freightDate: today,
          offer,
          quote: null,
        };
        openCalculator(copy, false);
      }
    },

    async deleteCalculation() {
      if (await deleteCalculation(calculation.id)) {
        closeScreens([...CALCULATOR_SCREENS, 'Result']);
      }
    },
  };
}
