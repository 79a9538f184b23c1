import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useValidValues } from '../../components/form/AppForm';
import { useIsFormDirty } from '../../components/form/useFormSelector';
import { type OfferValues, readOffer } from '../../components/offer/offerValues';
import type { Calculation } from '../../domain/calculation';
import { useServices } from '../../hooks/appContext';
import {
  useCalculationDeletion,
  useCalculationSave,
  useCalculationShare,
} from '../../hooks/useCalculationActions';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { createIdentity } from '../../stores/createIdentity';

const CALCULATOR_SCREENS = ['QuickCalculator', 'FullCalculator'];

/** What the user can do with a result. Each action includes the offer as currently typed. */
export function useResultActions(calculation: Calculation, isDraft: boolean) {
  const navigation = useNavigation<ScreenProps<'Result'>['navigation']>();
  const { clock } = useServices();
  const today = useToday();
  const getOfferValues = useValidValues<OfferValues>();
  const saveCalculation = useCalculationSave();
  const shareCalculation = useCalculationShare();
  const deleteCalculation = useCalculationDeletion();
  const isOfferEdited = useIsFormDirty();
  const isAboveItsForm = useNavigationState(state =>
    state.routes.some(({ name }) => name === 'FullCalculator'),
  );
  const hasUnsavedChanges = isDraft || isOfferEdited;

  // Going back to the form that made a draft loses nothing.
  useUnsavedChangesGuard(isOfferEdited || (isDraft && !isAboveItsForm));

  /** Returns null, and shows why, while the offer has an invalid field. */
  function getCurrent(): Calculation | null {
    const values = getOfferValues();
    return values && { ...calculation, offer: readOffer(values) };
  }

  /** Drops the draft and the forms behind it, so that going back leaves the flow. */
  function showSavedRecord() {
    navigation.setParams({ draft: undefined });
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) => !CALCULATOR_SCREENS.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  async function saveVersion(version: Calculation | null): Promise<boolean> {
    const isSaved = version !== null && (await saveCalculation(version));
    if (isSaved) {
      showSavedRecord();
    }
    return isSaved;
  }

  async function ensureSaved(): Promise<boolean> {
    return !hasUnsavedChanges || saveVersion(getCurrent());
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
    showSavedRecord,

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
      if (await ensureSaved()) {
        navigation.navigate('PdfPreview', { calculationId: calculation.id });
      }
    },

    async duplicateCalculation() {
      if (await ensureSaved()) {
        const changes = { ...createIdentity(clock), freightDate: today, offer: null, quote: null };
        openCalculator({ ...calculation, ...changes }, false);
      }
    },

    async deleteCalculation() {
      if (await deleteCalculation(calculation.id)) {
        navigation.dispatch(state =>
          CommonActions.reset({ ...state, routes: state.routes.slice(0, 1), index: 0 }),
        );
      }
    },
  };
}
