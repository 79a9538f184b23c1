import { Screen } from '../../components/Screen';

export function VehicleFormScreen() {
  return <Screen title="VehicleForm">{null}</Screen>;
}
