import { text } from 'node:stream/consumers';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Connect, Plugin } from 'vite';
import { PDF_ENDPOINT_PATH } from './pdfEndpoint.mts';

/** Vite's configuration may import only ES modules, and this package's `.ts` files are CommonJS. */
function loadRenderer(): typeof import('./renderPdf.ts') {
  return requireTypeScript('./renderPdf.ts', import.meta.url);
}

const handlePdfRequest: Connect.NextHandleFunction = async (request, response, next) => {
  // Another site's page cannot send this content type without a CORS preflight, which Vite refuses.
  if (request.method !== 'POST' || request.headers['content-type'] !== 'text/html') {
    response.writeHead(400).end('Expected a POST request with Content-Type: text/html');
    return;
  }
  try {
    const pdf = await loadRenderer().renderPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    next(error);
  }
};

function addEndpoint({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use(PDF_ENDPOINT_PATH, handlePdfRequest);
}

/** Serves the preview's stand-in for the phone's PDF library. */
export function createPdfPlugin(): Plugin {
  return { name: 'pdf', configureServer: addEndpoint, configurePreviewServer: addEndpoint };
}
