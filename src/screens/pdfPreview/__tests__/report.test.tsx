import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_ISSUER, buildQuoteDetails } from '../../../testing/quoteRecords';
import { buildFullCalculation, buildRouteCalculation } from '../../../testing/records';
import { flushPromises, press } from '../../../testing/renderApp';
import { createTestServices } from '../../../testing/testServices';
import { SNAPSHOT_TIMEOUT_MS } from '../MapSnapshot';
import { getPreviewHtml, openPreview } from './openPreview';

const REPORT_FILE = { name: 'Freight report - Sorriso - Miritituba.pdf' };

/** Makes the next PDF wait, and returns the function that finishes it. */
function deferPdf({ pdf }) {
  let resolvePdf;
  pdf.createPdf.mockReturnValueOnce(new Promise(resolve => (resolvePdf = resolve)));
  return () => act(async () => resolvePdf(REPORT_FILE));
}

describe('map image', () => {
  test('is the snapshot of the map view', async () => {
    await openPreview(buildRouteCalculation());

    expect(getPreviewHtml()).toContain('src="data:image/png;base64,AAAA"');
  });

  test('is left out, with a notice, when the snapshot fails', async () => {
    const services = createTestServices();
    services.takeSnapshot.mockRejectedValue(new Error('Map not ready'));

    await openPreview(buildRouteCalculation(), { services });

    expect(getPreviewHtml()).not.toContain('<img');
    expect(screen.getByText(/Could not add the map/)).toBeVisible();
  });

  test('is left out when the snapshot times out', async () => {
    const services = createTestServices();
    services.takeSnapshot.mockReturnValue(new Promise(() => {}));
    await openPreview(buildRouteCalculation(), { services });
    expect(screen.getByText('Preparing the map…')).toBeVisible();

    await act(() => jest.advanceTimersByTimeAsync(SNAPSHOT_TIMEOUT_MS));

    expect(getPreviewHtml()).not.toContain('<img');
  });

  test('can be captured again after a failure', async () => {
    const services = createTestServices();
    services.takeSnapshot.mockRejectedValueOnce(new Error('Map not ready'));
    await openPreview(buildRouteCalculation(), { services });

    await press('Try the map again');

    expect(getPreviewHtml()).toContain('<img');
  });
});

describe('export', () => {
  test('shares a PDF of the previewed HTML', async () => {
    const { pdf, sharing } = await openPreview(buildFullCalculation());

    await press('Share');

    expect(pdf.createPdf).toHaveBeenCalledWith(getPreviewHtml(), REPORT_FILE.name);
    expect(sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining(REPORT_FILE));
  });

  test('saves to files and confirms it', async () => {
    const { files } = await openPreview(buildFullCalculation());

    await press('Save to files');

    expect(files.saveFile).toHaveBeenCalledWith(expect.objectContaining(REPORT_FILE));
    expect(screen.getByText('PDF saved')).toBeOnTheScreen();
  });

  test('says nothing when saving is cancelled', async () => {
    const { files } = await openPreview(buildFullCalculation());
    files.saveFile.mockResolvedValue('cancelled');

    await press('Save to files');

    expect(screen.queryByText(/PDF saved|Could not/)).toBeNull();
  });

  test('shows progress and runs one job after a double tap', async () => {
    const services = await openPreview(buildFullCalculation());
    deferPdf(services);
    const button = screen.getByRole('button', { name: 'Share' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushPromises();

    expect(screen.getByText('Generating the PDF…')).toBeVisible();
    expect(services.pdf.createPdf).toHaveBeenCalledTimes(1);
  });

  test('opens no share sheet once the user has left the screen', async () => {
    const services = await openPreview(buildFullCalculation());
    const finishPdf = deferPdf(services);
    await press('Share');

    await press('Back');
    await finishPdf();

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test.each([
    ['Share', services => services.pdf.createPdf, /Could not generate the PDF/],
    ['Share', services => services.sharing.shareFile, /Could not share the PDF/],
    ['Save to files', services => services.files.saveFile, /Could not save the PDF/],
  ])('names the step that failed after %s (%#)', async (label, getMock, expectedMessage) => {
    const services = await openPreview(buildFullCalculation());
    getMock(services).mockRejectedValueOnce(new Error('Native failure'));

    await press(label);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('retries the action that failed', async () => {
    const { pdf, files } = await openPreview(buildFullCalculation());
    pdf.createPdf.mockRejectedValueOnce(new Error('Timeout'));
    await press('Save to files');

    await press('Try again');

    expect(files.saveFile).toHaveBeenCalledTimes(1);
  });

  test('offers no retry of the report once the quote is on screen', async () => {
    const calculation = buildFullCalculation({ quote: buildQuoteDetails() });
    const { pdf } = await openPreview(calculation, { issuer: TEST_ISSUER });
    await press('Report', 'radio');
    pdf.createPdf.mockRejectedValueOnce(new Error('Timeout'));
    await press('Share');

    await press('Client quote', 'radio');

    expect(screen.queryByText('Try again')).toBeNull();
  });
});
