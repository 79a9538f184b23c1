import { Screen } from '../../components/Screen';

export function FullCalculatorScreen() {
  return <Screen title="FullCalculator">{null}</Screen>;
}
