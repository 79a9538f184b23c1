import { Screen } from '../../components/Screen';

export function ResultScreen() {
  return <Screen title="Result">{null}</Screen>;
}
