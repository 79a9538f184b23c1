import { Screen } from '../../components/Screen';

export function IssuerScreen() {
  return <Screen title="Issuer">{null}</Screen>;
}
