import { Screen } from '../../components/Screen';

export function VehiclesScreen() {
  return <Screen title="Vehicles">{null}</Screen>;
}
