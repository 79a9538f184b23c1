/** The development entry point: the app's screens in a browser, over stand-in services. */
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../src/AppRoot';
import { ControlPanel } from './preview/ControlPanel';
import { exposePreviewApi } from './preview/previewApi';
import './preview/preview.css';
import { previewServices } from './services/previewServices';

exposePreviewApi();
createRoot(document.getElementById('phone')!).render(<AppRoot services={previewServices} />);
createRoot(document.getElementById('panel')!).render(<ControlPanel />);
