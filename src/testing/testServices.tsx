import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { DatePickerProps, DocumentPreviewProps, RouteMapProps } from '../services/types';
import { createMemoryStorage } from './memoryStorage';
import { TEST_TIME } from './records';

export type TestServices = ReturnType<typeof createTestServices>;

/** Jest mocks of every service, in English. The views expose their props under a test id. */
export function createTestServices() {
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  const takeSnapshot = jest.fn(async () => 'data:image/png;base64,AAAA');

  function RouteMap({ ref, ...props }: RouteMapProps) {
    useImperativeHandle(ref, () => ({ takeSnapshot }), []);
    return <View testID="route-map" {...props} />;
  }

  return {
    storage: createMemoryStorage(),
    routing: { searchPlaces: jest.fn(), calculateRoute: jest.fn() },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
      setOnline(value: boolean) {
        isOnline = value;
        connectivityListeners.forEach(listener => listener(value));
      },
    },
    pdf: {
      createPdf: jest.fn(async (_html: string, name: string) => ({
        uri: `file:///cache/${name}`,
        name,
        mimeType: 'application/pdf',
      })),
    },
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
    files: {
      createTextFile: jest.fn(async (_text: string, name: string, mimeType: string) => ({
        uri: `file:///cache/${name}`,
        name,
        mimeType,
      })),
      saveFile: jest.fn().mockResolvedValue('saved'),
      pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    haptics: { play: jest.fn() },
    locale: { getLanguageTags: jest.fn(() => ['en-US']) },
    clock: { getNow: jest.fn(() => new Date(TEST_TIME)) },
    splash: { hide: jest.fn() },
    RouteMap,
    takeSnapshot,
    DocumentPreview: (props: DocumentPreviewProps) => <View testID="document-preview" {...props} />,
    DatePicker: (props: DatePickerProps) => <View testID="date-picker" {...props} />,
  };
}
