import polylineCodec from '@mapbox/polyline';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { MAP_CREDIT } from '../../map/mapStyle';
import { NativeRouteMap } from '../NativeRouteMap';

const mockMap = { animateToRegion: jest.fn(), getCamera: jest.fn(), takeSnapshot: jest.fn() };

jest.mock('@dr.pogodin/react-native-fs', () => ({ MainBundlePath: '/Bundle/Frete Firme.app' }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const createMock = testID => props => createElement('View', { ...props, testID });
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('View', { ...props, testID: 'MapView' });
  }
  return {
    __esModule: true,
    default: MapView,
    LocalTile: createMock('LocalTile'),
    UrlTile: createMock('UrlTile'),
    Polyline: createMock('Polyline'),
    Marker: createMock('Marker'),
  };
});

const SAO_PAULO = { kind: 'origin', lat: -23.53, lon: -46.64 };
const TAUBATE = { kind: 'stop', lat: -23.01, lon: -45.56 };
const RIO = { kind: 'destination', lat: -22.91, lon: -43.2 };
const POINTS = [SAO_PAULO, TAUBATE, RIO];
const POLYLINE = polylineCodec.encode(POINTS.map(({ lat, lon }) => [lat, lon]));

function createMap(props) {
  return (
    <NativeRouteMap
      points={POINTS}
      polyline={POLYLINE}
      colorScheme="light"
      isInteractive
      accessibilityLabel="Mapa"
      {...props}
    />
  );
}

function layOutMap(width = 390, height = 260) {
  fireEvent(screen.getByLabelText('Mapa'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

function renderReadyMap(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(createMap(props));
  layOutMap();
  fireEvent(screen.getByTestId('MapView'), 'mapReady');
}

const getProps = testID => screen.queryAllByTestId(testID).map(element => element.props);
const getLastRegion = () => mockMap.animateToRegion.mock.lastCall[0];

async function endGesture(latitude, longitude, longitudeDelta) {
  mockMap.animateToRegion.mockClear();
  mockMap.getCamera.mockResolvedValue({ center: { latitude, longitude } });
  await act(() => getProps('MapView')[0].onRegionChangeComplete({ longitudeDelta }));
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Object.values(mockMap), captureRef].forEach(mock => mock.mockReset());
});

describe('tiles', () => {
  test('Android draws asset tiles with no base map', () => {
    renderReadyMap('android');

    expect(getProps('MapView')[0].mapType).toBe('none');
    expect(getProps('LocalTile')).toMatchObject([
      { useAssets: true, tileSize: 512, pathTemplate: 'map-tiles/land-light.png' },
      { useAssets: true, tileSize: 512, pathTemplate: 'map-tiles/{z}/{x}/{y}.png' },
    ]);
  });

  test('Android cannot zoom to a level that has no tiles', () => {
    renderReadyMap('android');

    const { minZoomLevel, maxZoomLevel } = getProps('MapView')[0];
    expect(minZoomLevel).toBeGreaterThanOrEqual(2);
    expect(Math.round(maxZoomLevel)).toBe(9);
  });

  test('Android stacks land, features, labels, casing and route in that order', () => {
    renderReadyMap('android', { colorScheme: 'dark' });

    const layers = [...getProps('LocalTile'), ...getProps('Polyline')];
    expect(layers.map(layer => layer.zIndex)).toEqual([-3, -2, -1, 1, 2]);
  });

  test("iOS replaces Apple's map with bundle tiles that it can enlarge", () => {
    renderReadyMap('ios');

    const directory = 'file:///Bundle/Frete%20Firme.app/map-tiles';
    expect(getProps('UrlTile')).toMatchObject([
      {
        urlTemplate: `${directory}/land-light.png`,
        shouldReplaceMapContent: true,
        maximumNativeZ: 9,
      },
      {
        urlTemplate: `${directory}/{z}/{x}/{y}.png`,
        shouldReplaceMapContent: false,
        maximumNativeZ: 9,
      },
    ]);
  });

  test('the dark scheme has dark land and light labels', () => {
    renderReadyMap('android', { colorScheme: 'dark' });

    expect(getProps('LocalTile').map(tile => tile.pathTemplate)).toEqual([
      'map-tiles/land-dark.png',
      'map-tiles/{z}/{x}/{y}.png',
      'map-tiles/dark-labels/{z}/{x}/{y}.png',
    ]);
  });
});

describe('route', () => {
  test('the polyline is passed as coordinates', () => {
    renderReadyMap('android');

    expect(getProps('Polyline')[1].coordinates).toEqual(
      POINTS.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
    );
  });

  test('each point has a labelled marker at its coordinate', () => {
    renderReadyMap('android');

    const markers = getProps('Marker').map(({ children, coordinate }) => [
      children.props.label,
      coordinate.longitude,
    ]);
    expect(Object.fromEntries(markers)).toEqual({ A: SAO_PAULO.lon, 1: TAUBATE.lon, B: RIO.lon });
  });

  test('a malformed polyline leaves only the pins', () => {
    renderReadyMap('android', { polyline: 'not a polyline' });

    expect(getProps('Polyline')).toHaveLength(0);
    expect(getProps('Marker')).toHaveLength(3);
  });

  test("the user's location is never requested", () => {
    renderReadyMap('ios');

    expect(getProps('MapView')[0].showsUserLocation).toBeFalsy();
  });
});

describe('camera', () => {
  test('the initial region spans the route and its padding', () => {
    renderReadyMap('android');

    const { longitude, longitudeDelta } = getProps('MapView')[0].initialRegion;
    expect(longitude).toBeCloseTo((SAO_PAULO.lon + RIO.lon) / 2);
    expect(longitudeDelta).toBeCloseTo(((RIO.lon - SAO_PAULO.lon) * 390) / 294);
  });

  test('new points refit the map', () => {
    renderReadyMap('android');

    screen.rerender(createMap({ points: [RIO], polyline: null }));

    expect(getLastRegion().longitude).toBeCloseTo(RIO.lon);
  });

  test('a new size refits the map', () => {
    renderReadyMap('android');

    layOutMap(320, 260);

    expect(getLastRegion().longitudeDelta).toBeCloseTo(((RIO.lon - SAO_PAULO.lon) * 320) / 224);
  });

  test('equal points in a new array do not move the map', () => {
    renderReadyMap('android');
    mockMap.animateToRegion.mockClear();

    screen.rerender(createMap({ points: POINTS.map(point => ({ ...point })) }));

    expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  });

  test('a pan inside Brazil is kept', async () => {
    renderReadyMap('ios');

    await endGesture(-15.8, -47.9, 4);

    expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  });

  test('a pan out of Brazil is moved back', async () => {
    renderReadyMap('ios');

    await endGesture(-15.8, -10, 4);

    expect(getLastRegion().longitude).toBeCloseTo(-32.3);
  });

  test('a zoom past the limit is moved back', async () => {
    renderReadyMap('ios');

    await endGesture(-15.8, -47.9, 0.01);

    expect(getLastRegion().longitudeDelta).toBeCloseTo(0.76);
  });

  test('a correction causes no further correction', async () => {
    renderReadyMap('ios');
    await endGesture(40, 10, 170);
    const { latitude, longitude, longitudeDelta } = getLastRegion();

    await endGesture(latitude, longitude, longitudeDelta * 1.05);

    expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  });

  test('a non-interactive map takes no gestures', () => {
    renderReadyMap('ios', { isInteractive: false });

    expect(getProps('MapView')[0]).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe('snapshot', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function takeSnapshot(platform) {
    const ref = createRef();
    renderReadyMap(platform, { ref, isInteractive: false });
    const [image] = await Promise.all([ref.current.takeSnapshot(), jest.runAllTimersAsync()]);
    return image;
  }

  test("Android returns the map's snapshot as a data URI", async () => {
    mockMap.takeSnapshot.mockResolvedValue('AAAA');

    expect(await takeSnapshot('android')).toBe('data:image/png;base64,AAAA');
    expect(mockMap.takeSnapshot).toHaveBeenCalledWith({ format: 'png', result: 'base64' });
  });

  test('Android has the credit inside the map, where the snapshot includes it', () => {
    renderReadyMap('android', { isInteractive: false, ref: createRef() });

    expect(screen.getByTestId('MapView')).toContainElement(screen.getByText(MAP_CREDIT));
  });

  test("iOS captures the view instead of Apple's map", async () => {
    captureRef.mockResolvedValue('data:image/png;base64,BBBB');

    expect(await takeSnapshot('ios')).toBe('data:image/png;base64,BBBB');
    expect(mockMap.takeSnapshot).not.toHaveBeenCalled();
  });

  const getMapParent = () => screen.getByTestId('MapView').parent.parent;

  test('a map for a snapshot is laid out larger than it is shown', () => {
    renderReadyMap('ios', { isInteractive: false, ref: createRef() });

    expect(getMapParent()).toHaveStyle({ width: 390 * 1.3, transform: [{ scale: 1 / 1.3 }] });
  });

  test('a still map with no handle keeps its size', () => {
    renderReadyMap('ios', { isInteractive: false });

    expect(getMapParent()).toHaveStyle({ width: 390, transform: [{ scale: 1 }] });
  });

  test('nothing is captured until the map is ready', async () => {
    const ref = createRef();
    render(createMap({ ref }));
    const snapshot = ref.current.takeSnapshot();
    layOutMap();
    await jest.runAllTimersAsync();
    expect(captureRef).not.toHaveBeenCalled();

    captureRef.mockResolvedValue('image');
    fireEvent(screen.getByTestId('MapView'), 'mapReady');
    await jest.runAllTimersAsync();

    expect(await snapshot).toBe('image');
  });

  test('captures repeat until the image stops changing', async () => {
    captureRef.mockResolvedValueOnce('empty').mockResolvedValueOnce('partial');
    captureRef.mockResolvedValue('complete');

    expect(await takeSnapshot('ios')).toBe('complete');
    expect(captureRef).toHaveBeenCalledTimes(4);
  });

  test('a failed capture rejects', async () => {
    mockMap.takeSnapshot.mockRejectedValue(new Error('E_SNAPSHOT'));

    await expect(takeSnapshot('android')).rejects.toThrow('E_SNAPSHOT');
  });

  test('unmounting during a snapshot rejects', async () => {
    const ref = createRef();
    renderReadyMap('ios', { ref });
    const snapshot = ref.current.takeSnapshot();

    screen.unmount();

    await expect(Promise.all([snapshot, jest.runAllTimersAsync()])).rejects.toThrow('unmounted');
  });
});
