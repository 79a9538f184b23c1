import { Screen } from '../../components/Screen';

export function CalculationsScreen() {
  return <Screen title="Calculations">{null}</Screen>;
}
