import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TripValues } from '../components/trip/tripValues';
import type { Calculation, FullCalculation, QuickCalculation } from '../domain/calculation';
import type { Offer } from '../domain/offer';
import type { Route } from '../domain/route';

interface FullCalculatorParams {
  /** The calculation to edit. Saving keeps its id. */
  calculation?: FullCalculation;
  /** Whether `calculation` exists nowhere else, so that going back would lose it. */
  isUnsaved?: boolean;
  /** The values that a new calculation takes over from the quick calculator. */
  quickValues?: { trip: TripValues; offer: Offer | null };
  /** Links this route, also when the screen is already open. Null unlinks the current one. */
  route?: Route | null;
}

/** Every tab has a stack with these screens, so that a flow stays in the tab where it began. */
export type StackParamList = {
  Home: undefined;
  Routes: undefined;
  Calculations: undefined;
  Settings: undefined;
  QuickCalculator: { calculation: QuickCalculation } | undefined;
  FullCalculator: FullCalculatorParams | undefined;
  /** `draft` is a result that has not been saved. */
  Result: { calculationId: string; draft?: Calculation };
  PdfPreview: { calculationId: string };
  /** Opens the saved route `routeId`, or starts from `initialRoute`, which is not saved. */
  RoutePlanner: { routeId?: string; initialRoute?: Route } | undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string } | undefined;
  Issuer: undefined;
  Backup: undefined;
  About: undefined;
};

export type TabName = 'HomeTab' | 'RoutesTab' | 'CalculationsTab' | 'SettingsTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}
