import { formatCoordinates, geoPoint, readCoordinates, type GeoPoint } from '@pet-social/domain';
import { IconButton, TextField } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { DeviceMap } from '@/lib/device/map';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';
import { LocateButton } from './locate-button';
import { PlaceLink } from './place-link';

interface PlaceFieldProps<Typed extends FieldValues, Checked extends FieldValues> {
  form: ValidatedForm<Typed, Checked>;
  /** The two fields of the form that hold the place. Clearing it sets both to null. */
  names: Record<keyof GeoPoint, Path<Typed>>;
  label: string;
  hint: string;
}

/** Every schema refuses this. It starts a required place, and keeps unreadable text from being saved as none. */
export const NO_PLACE = { lat: NaN, lng: NaN };
const NO_PIN = 'Set the place: use your location, or give its coordinates or a map link.';

/** A place in a form: from the device's location, a pin on the map, typed coordinates or a map's link. */
export function PlaceField<Typed extends FieldValues, Checked extends FieldValues>(
  props: PlaceFieldProps<Typed, Checked>,
): ReactElement {
  const { form, names, label, hint } = props;
  const { field, fieldState } = useController({ control: form.control, name: names.lat });
  const { ref, value: lat, onChange: setLat } = field;
  const { value: lng, onChange: setLng } = useController({ control: form.control, name: names.lng }).field;
  const [typed, setTyped] = useState<string>();
  const [isTyping, setIsTyping] = useState(false);
  const point = geoPoint.safeParse({ lat, lng }).data;
  const text = typed ?? (point ? formatCoordinates(point) : '');
  const problem = text.trim() ? readCoordinates(text).problem : undefined;

  function store(place: GeoPoint | null, asTyped?: string): void {
    setTyped(asTyped);
    setLng(place?.lng ?? null);
    setLat(place?.lat ?? null);
  }

  return (
    <View className="gap-3">
      <TextField
        ref={ref}
        label={label}
        hint={hint}
        error={fieldState.invalid && !point ? (problem ?? NO_PIN) : isTyping ? undefined : problem}
        icon="location-outline"
        placeholder="Coordinates, or a map link"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={(next) => store(next.trim() ? (readCoordinates(next).point ?? NO_PLACE) : null, next)}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        trailing={
          text !== '' && <IconButton icon="close" tone="soft" label="Clear the pin" onPress={() => store(null)} />
        }
      />
      <LocateButton onLocated={store} otherwise="You can still set the place by hand." />
      <DeviceMap
        pins={point ? [{ ...point, id: 'place', label: 'Pin', tone: 'action' }] : []}
        onPlace={store}
        fallback={point && <PlaceLink point={point} label="Pin" title="Check the pin" />}
      />
    </View>
  );
}
