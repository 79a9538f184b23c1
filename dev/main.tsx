/** The development entry point: the app's screens in a browser, over stand-in services. */
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../src/AppRoot';
import { ControlPanel } from './preview/ControlPanel';
import { exposePreviewApi } from './preview/previewApi';
import './preview/preview.css';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag';
import { previewServices } from './services/previewServices';

const phone = document.getElementById('phone')!;
exposePreviewApi();
suppressClickAfterDrag(phone);
createRoot(phone).render(<AppRoot services={previewServices} />);
createRoot(document.getElementById('panel')!).render(<ControlPanel />);
