import { nativeSharingService } from '../nativeSharing';

const mockOpen = jest.fn();

// Only the native module is replaced, so the library's own handling of a cancellation is exercised.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const shareModule = { open: options => mockOpen(options), getConstants: () => ({}) };
  return {
    ...registry,
    getEnforcing: name => (name === 'RNShare' ? shareModule : registry.getEnforcing(name)),
  };
});

const file = { uri: 'file:///cache/a%20b.pdf', name: 'a b.pdf', mimeType: 'application/pdf' };
const shareActions = [
  ['shareFile', file],
  ['shareText', 'Piso ANTT'],
];

beforeEach(() => mockOpen.mockReset().mockResolvedValue({ success: true, message: '' }));

test('shares a file by its URI and MIME type', async () => {
  await nativeSharingService.shareFile(file);
  expect(mockOpen).toHaveBeenCalledWith({
    urls: [file.uri],
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares text as a message', async () => {
  await nativeSharingService.shareText('Piso ANTT');
  expect(mockOpen).toHaveBeenCalledWith({ message: 'Piso ANTT', failOnCancel: false });
});

test.each(shareActions)('%s resolves when the user cancels', async (methodName, argument) => {
  mockOpen.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(nativeSharingService[methodName](argument)).resolves.toBeUndefined();
});

test.each(shareActions)('%s rejects when the sheet fails', async (methodName, argument) => {
  mockOpen.mockRejectedValue(new Error('not_available'));
  await expect(nativeSharingService[methodName](argument)).rejects.toThrow('not_available');
});
