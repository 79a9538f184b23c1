/** Takes a document's HTML in a POST body and responds with its PDF. */
export const PDF_ENDPOINT_PATH = '/render-pdf';
