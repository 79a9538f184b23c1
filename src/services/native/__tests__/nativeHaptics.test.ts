import { trigger } from 'react-native-haptic-feedback';
import { nativeHapticsService } from '../nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('plays %s as %s', (intent, expected) => {
  nativeHapticsService.play(intent);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});
