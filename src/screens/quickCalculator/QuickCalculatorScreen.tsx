import { Screen } from '../../components/Screen';

export function QuickCalculatorScreen() {
  return <Screen title="QuickCalculator">{null}</Screen>;
}
