import type { ReactElement } from 'react';

import type { FakePhone } from '../fakes/fakePhone';
import { loadBrowserPhoto } from './browserImages';

export function CameraControls({ phone }: { readonly phone: FakePhone }): ReactElement {
  const { camera, samplePhotos } = phone;

  async function showFile(file: File | undefined): Promise<void> {
    if (file) camera.setSource(await loadBrowserPhoto(URL.createObjectURL(file)));
  }

  return (
    <fieldset>
      <legend>Camera</legend>
      {Object.entries(samplePhotos).map(([name, photo]) => (
        <button key={name} onClick={() => camera.setSource(photo)}>
          Sample: {name}
        </button>
      ))}
      <input
        type="file"
        accept="image/*"
        aria-label="Camera photo"
        onChange={({ target }) => void showFile(target.files?.[0])}
      />
      <label>
        Tilt{' '}
        <input
          type="range"
          min={-15}
          max={15}
          defaultValue={0}
          onChange={({ target }) => camera.setRoll(target.valueAsNumber)}
        />
      </label>
    </fieldset>
  );
}
