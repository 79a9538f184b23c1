import { Screen } from '../../components/Screen';

export function RoutePlannerScreen() {
  return <Screen title="RoutePlanner">{null}</Screen>;
}
