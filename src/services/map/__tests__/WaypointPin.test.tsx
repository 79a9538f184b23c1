import { render, screen } from '@testing-library/react-native';
import { WAYPOINT_COLORS } from '../../../theme/colors';
import { WaypointPin } from '../WaypointPin';

test('a stop is a labelled circle in its colour', () => {
  render(<WaypointPin kind="stop" label="3" />);

  expect(screen.root).toHaveTextContent('3');
  expect(screen.root).toHaveStyle({ backgroundColor: WAYPOINT_COLORS.stop, borderRadius: 13 });
});

test('a detour differs in shape as well as colour', () => {
  render(<WaypointPin kind="detour" label="D1" />);

  expect(screen.root).toHaveStyle({ backgroundColor: WAYPOINT_COLORS.detour, borderRadius: 7 });
});
