import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/about/AboutScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CalculationsScreen } from '../screens/calculations/CalculationsScreen';
import { FullCalculatorScreen } from '../screens/fullCalculator/FullCalculatorScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IssuerScreen } from '../screens/issuer/IssuerScreen';
import { PdfPreviewScreen } from '../screens/pdfPreview/PdfPreviewScreen';
import { QuickCalculatorScreen } from '../screens/quickCalculator/QuickCalculatorScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { RoutePlannerScreen } from '../screens/routePlanner/RoutePlannerScreen';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VehicleFormScreen } from '../screens/vehicleForm/VehicleFormScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function TabStack({ rootScreen }: { rootScreen: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={rootScreen} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Routes" component={RoutesScreen} />
      <Stack.Screen name="Calculations" component={CalculationsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="QuickCalculator" component={QuickCalculatorScreen} />
      <Stack.Screen name="FullCalculator" component={FullCalculatorScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="Issuer" component={IssuerScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
