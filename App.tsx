import { AppRoot } from './src/AppRoot';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

export default function App() {
  return <AppRoot services={services} />;
}
