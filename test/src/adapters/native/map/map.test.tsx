import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { PIN_CANVAS } from '@/components/artwork/pin-svg';
import { createMap } from '@/adapters/native/map/index';
import { PIN_SIZE } from '@/adapters/native/map/pin-images';

const mockHandle = {
  animateCamera: jest.fn(),
  getCamera: async () => ({ center: { latitude: -17, longitude: 180 }, zoom: 6 }),
  getMapBoundaries: jest.fn(),
  hideCallout: jest.fn(),
};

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
  render(<MapView label="Map" initialCamera={{ center: COORDINATE, zoom: 15 }} {...props} />);
  return { ...props, nativeProps: screen.getByLabelText('Map').props };
}

function mockBoundaries(west, south, east, north) {
  mockHandle.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: south, longitude: west },
    northEast: { latitude: north, longitude: east },
  });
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
    renderMapView().ref.current.moveCamera(COORDINATE);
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

describe('markers', () => {
  it('gives a pin the title that TalkBack reads', () => {
    render(<PinMarker coordinate={COORDINATE} variant="health" label="Health" />);
    expect(screen.getByLabelText('Health')).toHaveProp('title', 'Health');
  });

  it("passes a pin's artwork as icon on iOS and as image on Android", () => {
    render(<PinMarker coordinate={COORDINATE} variant="health" label="Health" />);
    const { props } = screen.getByLabelText('Health');
    const expectedName = Platform.OS === 'ios' ? 'icon' : 'image';
    expect(['icon', 'image'].filter((name) => props[name])).toEqual([expectedName]);
  });

  it("anchors a pin at the artwork's tip", () => {
    render(<PinMarker coordinate={COORDINATE} variant="health" label="Health" />);
    const { anchor } = screen.getByLabelText('Health').props;
    expect([anchor.x * PIN_SIZE.width, anchor.y * PIN_SIZE.height]).toEqual([
      PIN_CANVAS.tipX,
      PIN_CANVAS.tipY,
    ]);
  });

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
