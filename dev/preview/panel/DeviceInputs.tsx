import type { ChangeEvent } from 'react';
import { useStore } from 'zustand';
import type { PermissionStatus } from '@/adapters';
import { offsetCoordinate, roundCoordinate } from '@/utils/geo';
import { DEMO_POSITION, type FakeDevice } from '../../fakes/fake-device';
import { SAMPLE_PHOTO_LABELS, type SamplePhotoName } from '../../fakes/sample-photos';

const POSITIONS = {
  'City centre': DEMO_POSITION,
  '300 m north': offsetCoordinate(DEMO_POSITION, 300),
  '3 km east': offsetCoordinate(DEMO_POSITION, 0, 3000),
  '7 km east': offsetCoordinate(DEMO_POSITION, 0, 7000),
  'No signal': null,
};
const PERMISSION_LABELS = [
  ['locationPermission', 'Location'],
  ['cameraPermission', 'Camera'],
  ['notificationPermission', 'Notifications'],
  ['promptResult', 'Next prompt'],
] as const;
const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'blocked'];
const PHOTO_NAMES = Object.keys(SAMPLE_PHOTO_LABELS) as SamplePhotoName[];

interface SelectProps<Option extends string> {
  label: string;
  value: Option | null;
  options: Option[];
  onChange: (option: Option) => void;
}

function Select<Option extends string>({ label, value, options, onChange }: SelectProps<Option>) {
  return (
    <label>
      {label}
      <select value={value ?? ''} onChange={(event) => onChange(event.target.value as Option)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DeviceInputs({ device }: { device: FakeDevice }) {
  const state = useStore(device);

  function changeCoordinate(axis: 'lat' | 'lng', value: number) {
    if (Number.isNaN(value)) return;
    device.setState({ position: { ...(state.position ?? DEMO_POSITION), [axis]: value } });
  }

  function changeGalleryPhotos({ target }: ChangeEvent<HTMLInputElement>) {
    const galleryPhotos = Array.from(target.files ?? [], (file) => URL.createObjectURL(file));
    device.setState({ galleryPhotos });
  }

  return (
    <>
      <h2>Position</h2>
      <div>
        {Object.entries(POSITIONS).map(([name, position]) => (
          <button
            key={name}
            onClick={() =>
              device.setState({ position: position && roundCoordinate(position, 0.00001) })
            }
          >
            {name}
          </button>
        ))}
      </div>
      {(['lat', 'lng'] as const).map((axis) => (
        <label key={axis}>
          {axis === 'lat' ? 'Latitude' : 'Longitude'}
          <input
            type="number"
            step={0.0005}
            value={state.position?.[axis] ?? ''}
            onChange={(event) => changeCoordinate(axis, event.target.valueAsNumber)}
          />
        </label>
      ))}
      <h2>Connectivity</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!state.isOnline}
          onChange={(event) => device.setState({ isOnline: !event.target.checked })}
        />
      </label>
      <h2>Permissions</h2>
      {PERMISSION_LABELS.map(([key, label]) => (
        <Select
          key={key}
          label={label}
          value={state[key]}
          options={PERMISSION_STATUSES}
          onChange={(status) => device.setState({ [key]: status })}
        />
      ))}
      <h2>Photos</h2>
      <Select
        label="The camera sees"
        value={state.cameraPhoto}
        options={PHOTO_NAMES}
        onChange={(cameraPhoto) => device.setState({ cameraPhoto })}
      />
      <label>
        The gallery returns
        <input type="file" accept="image/*" multiple onChange={changeGalleryPhotos} />
      </label>
    </>
  );
}
