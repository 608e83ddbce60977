import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import sharp from 'sharp';
import { createMap } from '@/adapters/native/map/index';
import { PIN_IMAGES } from '@/adapters/native/map/pin-images';
import { VIEW_TRACKING_DURATION_MS } from '@/adapters/native/map/ViewMarker';

const mockHandle = {
  animateCamera: jest.fn(),
  getCamera: async () => ({ center: { latitude: -17, longitude: 180 }, zoom: 6 }),
  getMapBoundaries: jest.fn(),
  hideCallout: jest.fn(),
  setCamera: jest.fn(),
};

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockHandle);
    return <View {...props} />;
  }
  return { __esModule: true, default: NativeView, Marker: NativeView, PROVIDER_GOOGLE: 'google' };
});

const { MapView, PinMarker, NumberMarker } = createMap();
const COORDINATE = { lat: 1, lng: 2 };

function renderMapView() {
  const props = { ref: createRef(), onViewportChange: jest.fn(), onPress: jest.fn() };
  const createView = () => (
    <MapView label="Map" initialCamera={{ center: COORDINATE, zoom: 15 }} {...props} />
  );
  function setFocus(isFocused) {
    useIsFocused.mockReturnValue(isFocused);
    screen.rerender(createView());
  }
  useIsFocused.mockReturnValue(true);
  render(createView());
  return { ...props, setFocus, nativeProps: screen.getByLabelText('Map').props };
}

function mockBoundaries(west, south, east, north) {
  mockHandle.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: south, longitude: west },
    northEast: { latitude: north, longitude: east },
  });
}

/** The lowest opaque pixel, in fractions of the image's size. */
async function findTip(imagePath) {
  const alpha = sharp(imagePath).extractChannel('alpha').raw();
  const { data, info } = await alpha.toBuffer({ resolveWithObject: true });
  const index = data.lastIndexOf(255);
  return { x: (index % info.width) / info.width, y: Math.floor(index / info.width) / info.height };
}

describe('createMap', () => {
  it.each([true, false])("is available when this platform's hasMapsKey is %s", (hasKey) => {
    const hasMapsKey = { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey };
    Constants.expoConfig.extra = { hasMapsKey };
    expect(createMap().isAvailable).toBe(hasKey);
  });
});

describe('MapView', () => {
  it('uses the Google provider', () => {
    expect(renderMapView().nativeProps.provider).toBe('google');
  });

  it('reports a west edge of -186 as a box across the antimeridian', async () => {
    mockBoundaries(-186, -20, -174, -14);
    const { nativeProps, onViewportChange } = renderMapView();
    await act(nativeProps.onRegionChangeComplete);
    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: -17, lng: 180 },
      zoom: 6,
      bounds: { west: 174, south: -20, east: -174, north: -14 },
    });
  });

  it('ignores the empty box that precedes the first layout', async () => {
    mockBoundaries(0, 0, 0, 0);
    const { nativeProps, onViewportChange } = renderMapView();
    await act(nativeProps.onMapReady);
    expect(onViewportChange).not.toHaveBeenCalled();
  });

  it('keeps the zoom level when moveCamera gets none', () => {
    const { ref } = renderMapView();
    act(() => ref.current.moveCamera(COORDINATE));
    expect(mockHandle.animateCamera.mock.lastCall).toStrictEqual([
      { center: { latitude: 1, longitude: 2 } },
    ]);
  });

  it.each([
    ['press', [[COORDINATE]]],
    ['marker-press', []],
  ])('for the action %s calls onPress with %j', (action, expectedCalls) => {
    const { nativeProps, onPress } = renderMapView();
    nativeProps.onPress({ nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } } });
    expect(onPress.mock.calls).toEqual(expectedCalls);
  });
});

describe("MapView's camera", () => {
  const isAndroid = Platform.OS === 'android';
  const finishLoading = () => act(screen.getByLabelText('Map').props.onMapReady);
  const listRestoredCameras = () => mockHandle.setCamera.mock.calls.map(([camera]) => camera);

  beforeEach(() => {
    mockBoundaries(0, 0, 1, 1);
    mockHandle.setCamera.mockClear();
  });

  it('has no native view on Android while its screen is covered', () => {
    renderMapView().setFocus(false);
    expect(screen.queryAllByLabelText('Map')).toHaveLength(isAndroid ? 0 : 1);
  });

  it('repeats on Android a move that was requested while the screen was covered', async () => {
    const { ref, setFocus } = renderMapView();
    setFocus(false);
    act(() => ref.current.moveCamera({ lat: 5, lng: 6 }, 13));
    setFocus(true);

    await finishLoading();

    const expected = { center: { latitude: 5, longitude: 6 }, zoom: 13 };
    expect(listRestoredCameras()).toMatchObject(isAndroid ? [expected] : []);
  });

  it('returns on Android to where the user had panned', async () => {
    const { setFocus } = renderMapView();
    await finishLoading();
    await act(screen.getByLabelText('Map').props.onRegionChangeComplete);
    setFocus(false);
    setFocus(true);

    await finishLoading();

    const expected = await mockHandle.getCamera();
    expect(listRestoredCameras().slice(1)).toMatchObject(isAndroid ? [expected] : []);
  });
});

describe('markers', () => {
  it('gives a pin the title that TalkBack reads', () => {
    render(<PinMarker coordinate={COORDINATE} variant="health" label="Health" />);
    expect(screen.getByLabelText('Health')).toHaveProp('title', 'Health');
  });

  it("passes a pin's artwork as a child on iOS and as image on Android", () => {
    render(<PinMarker coordinate={COORDINATE} variant="health" label="Health" />);
    const { icon, image } = screen.getByLabelText('Health').props;
    const child = screen.UNSAFE_queryByType(Image)?.props.source;
    expect({ icon, image, child }).toEqual({
      [Platform.OS === 'ios' ? 'child' : 'image']: PIN_IMAGES.health,
    });
  });

  it.each(Object.keys(PIN_IMAGES))(
    'anchors the %s pin at the tip in its image',
    async (variant) => {
      render(<PinMarker coordinate={COORDINATE} variant={variant} label="Pin" />);
      const { anchor } = screen.getByLabelText('Pin').props;

      const tip = await findTip(`assets/pins/${variant}@3x.png`);

      expect(anchor).toEqual({ x: expect.closeTo(tip.x, 1), y: expect.closeTo(tip.y, 1) });
    },
  );

  it('closes the callout that a press opens', () => {
    render(<PinMarker coordinate={COORDINATE} variant="health" label="Health" />);
    fireEvent.press(screen.getByLabelText('Health'));
    expect(mockHandle.hideCallout).toHaveBeenCalled();
  });

  it('normalizes the longitude of a dragged pin', () => {
    const onDragEnd = jest.fn();
    render(
      <PinMarker coordinate={COORDINATE} variant="health" label="Pin" onDragEnd={onDragEnd} />,
    );
    const coordinate = { latitude: 5, longitude: -186 };
    fireEvent(screen.getByLabelText('Pin'), 'dragEnd', { nativeEvent: { coordinate } });
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 5, lng: 174 });
  });

  it('abbreviates a large cluster count', () => {
    render(
      <NumberMarker coordinate={COORDINATE} variant="cluster" value={12_400} label="Cluster" />,
    );
    expect(screen.getByText('12k')).toBeOnTheScreen();
  });
});

describe('view tracking', () => {
  const isTracked = () => screen.getByLabelText('Marker').props.tracksViewChanges !== false;
  const waitForDrawing = () => act(() => jest.advanceTimersByTime(VIEW_TRACKING_DURATION_MS));
  const createPin = (variant) => (
    <PinMarker coordinate={COORDINATE} variant={variant} label="Marker" />
  );
  const createCluster = (value) => (
    <NumberMarker coordinate={COORDINATE} variant="cluster" value={value} label="Marker" />
  );

  function loadPinImage() {
    for (const image of screen.UNSAFE_queryAllByType(Image)) fireEvent(image, 'load');
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("continues until a pin's image has loaded", () => {
    render(createPin('health'));
    waitForDrawing();
    expect(isTracked()).toBe(true);
  });

  it("stops on iOS only, once a pin's image is drawn", () => {
    render(createPin('health'));
    loadPinImage();
    waitForDrawing();
    expect(isTracked()).toBe(Platform.OS !== 'ios');
  });

  it('resumes when an open pin becomes helped', () => {
    render(createPin('health'));
    loadPinImage();
    waitForDrawing();
    screen.rerender(createPin('helped'));
    expect(isTracked()).toBe(true);
  });

  it("resumes when a cluster's count changes", () => {
    render(createCluster(5));
    waitForDrawing();
    screen.rerender(createCluster(6));
    expect(isTracked()).toBe(true);
  });
});
