import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { regionsShown } from 'react-native-maps';
import { northOf } from '@/dev/walks/stroll';
import { useSettings } from '@/stores/settings';
import { WalkMap } from './WalkMap';

const place = (northM) => northOf({ lat: 53.35, lng: -6.33 }, northM);
const route = [
  [place(0), place(200)],
  [place(300), place(400)],
];
const markers = [{ ...place(100), id: 'oak', label: 'The big oak' }];

const pinTitles = () => screen.getAllByTestId('map-pin').map(({ props }) => props.title);
const onAndroid = Platform.OS === 'android';

beforeEach(() => {
  process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = onAndroid ? 'a key' : '';
  regionsShown.length = 0;
  useSettings.setState({ distanceUnit: 'km' });
});

test('the platform’s map is dark, with a line for each stretch and a pin for each place', async () => {
  await render(<WalkMap route={route} markers={markers} />);
  const { userInterfaceStyle, initialRegion } = screen.getByTestId('map').props;
  expect(userInterfaceStyle).toBe('dark');
  expect(initialRegion.latitude).toBeCloseTo(place(200).lat, 6);
  expect(initialRegion.latitudeDelta).toBeGreaterThan(place(400).lat - place(0).lat);
  expect(screen.getAllByTestId('map-line')).toHaveLength(2);
  expect(pinTitles()).toEqual(['Start', 'Finish', 'The big oak']);
});

test('it follows the walker, except while the owner has hold of it', async () => {
  const walkerAt = (northM) => <WalkMap route={route} live={{ position: place(northM) }} />;
  const centres = () => regionsShown.map(({ latitude }) => latitude);
  const around = (...metres) => metres.map((northM) => expect.closeTo(place(northM).lat, 6));
  await render(walkerAt(400));
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  await screen.rerender(walkerAt(500));
  await fireEvent(screen.getByTestId('map'), 'touchStart');
  await screen.rerender(walkerAt(600));
  expect(centres()).toEqual(around(200, 250));
  await fireEvent.press(screen.getByRole('button', { name: 'Show the whole route' }));
  expect(centres()).toEqual(around(200, 250, 300));
  expect(pinTitles()).toEqual(['Start', 'You are here']);
});

test('a walk with no route says so', async () => {
  await render(<WalkMap route={[]} />);
  expect(screen.getByText('No route was recorded.')).toBeOnTheScreen();
});

if (onAndroid)
  test('with no Maps key the map is never mounted, and the route is drawn to scale', async () => {
    process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = '';
    await render(<WalkMap route={route} markers={markers} />);
    const sketch = screen.getByRole('img', { name: 'Map of the route, with 1 marker' });
    await fireEvent(sketch, 'layout', { nativeEvent: { layout: { width: 350, height: 392 } } });
    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByText('100 m')).toBeOnTheScreen();
  });
