import { geoPoint } from '@pet-social/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';
import { FormSubmit } from '@/components/common/form-parts';
import { NO_PLACE, PlaceField } from '@/components/places/place-field';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { phone } from './phone/state';

// Host components in place of Mapbox's views, so that a test can read their props and fire their events.
const mockMapbox = { setAccessToken: jest.fn(async () => null), setTelemetryEnabled: jest.fn(), StyleURL: {} };
jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: mockMapbox,
  MapView: 'MapView',
  Camera: 'Camera',
  PointAnnotation: 'PointAnnotation',
}));

const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const save = jest.fn();
const drawn = (type) => screen.UNSAFE_queryByType(type);
const at = (lat, lng) => ({ geometry: { coordinates: [lng, lat] } });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function Form() {
  const form = useValidatedForm({ schema: geoPoint, defaultValues: NO_PLACE, guarded: false, save });
  return (
    <QueryClientProvider client={client}>
      <PlaceField form={form} names={{ lat: 'lat', lng: 'lng' }} label="Where" hint="" />
      <FormSubmit form={form} label="Save" />
    </QueryClientProvider>
  );
}

async function saved() {
  save.mockClear();
  await press('Save');
  return save.mock.lastCall?.[0];
}

beforeEach(() => void (NativeModules.RNMBXModule = {}));

describe('without a Mapbox token', () => {
  beforeEach(() => void renderRouter({ index: Form }));

  it('takes the device’s location, lists its coordinates and never loads Mapbox', async () => {
    phone.position = { latitude: -33.86, longitude: 151.21 };
    await press('Use my location');
    expect(await screen.findByText('33.86° S, 151.21° E')).toBeOnTheScreen();
    expect(await saved()).toEqual({ lat: -33.86, lng: 151.21 });
    expect(mockMapbox.setAccessToken).not.toHaveBeenCalled();
  });

  it('gives up on a device that finds no position', async () => {
    phone.position = new Promise(() => {});
    await press('Use my location');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(await screen.findByText(/location couldn’t be found/)).toBeOnTheScreen();
    expect(await saved()).toBeUndefined();
  });
});

it('lists the coordinates when Mapbox’s native code is missing, as in Expo Go', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.made-up';
  NativeModules.RNMBXModule = undefined;
  renderRouter({ index: Form });
  fireEvent.changeText(screen.getByLabelText('Where'), '1, -2');
  expect(screen.getByText('1° N, 2° W')).toBeOnTheScreen();
});

describe('with a Mapbox token', () => {
  beforeEach(async () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.made-up';
    renderRouter({ index: Form });
    await waitFor(() => expect(drawn('MapView')).not.toBeNull());
    fireEvent.changeText(screen.getByLabelText('Where'), '10, 179.9');
  });

  it('draws the map with telemetry off, and frames a typed pin', () => {
    expect(mockMapbox.setAccessToken).toHaveBeenCalledWith('pk.made-up');
    expect(mockMapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(drawn('PointAnnotation').props).toMatchObject({ coordinate: [179.9, 10], draggable: true });
    expect(drawn('Camera').props.bounds.sw).toEqual([expect.closeTo(179.9), expect.closeTo(10)]);
  });

  it('takes a tap, and a pin dragged over the 180th meridian, without moving the camera', async () => {
    fireEvent(drawn('MapView'), 'press', at(11, 179));
    expect(await saved()).toEqual({ lat: 11, lng: 179 });
    fireEvent(drawn('PointAnnotation'), 'dragEnd', at(12, 180.5));
    expect(await saved()).toEqual({ lat: 12, lng: -179.5 });
    expect(screen.getByLabelText('Where')).toHaveDisplayValue('12° N, 179.5° W');
    expect(drawn('Camera').props.bounds).toBeUndefined();
  });

  it('lists the coordinates when the map fails to load', () => {
    fireEvent(drawn('MapView'), 'mapLoadingError');
    expect(drawn('MapView')).toBeNull();
    expect(screen.getByText('10° N, 179.9° E')).toBeOnTheScreen();
  });

  it('keeps a loaded map when one tile fails', () => {
    fireEvent(drawn('MapView'), 'didFinishLoadingMap');
    fireEvent(drawn('MapView'), 'mapLoadingError');
    expect(drawn('MapView')).not.toBeNull();
  });
});
