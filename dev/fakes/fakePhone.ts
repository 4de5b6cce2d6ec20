import type { StoreServices } from '../../src/services/appServices';
import type { CapturedPhoto } from '../../src/services/cameraService';
import type { PhotoStorage } from '../../src/services/photoStorage';
import type { SampleName } from '../samples/samples';
import { createDatabaseFile, type DatabaseFile } from './databaseFile';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeFeedback, type FakeFeedback } from './fakeFeedback';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePhotoStorage, type FakePhotoStorage } from './fakePhotoStorage';
import { createFakeSharing, type FakeSharing, type SharingHost } from './fakeSharing';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFaultInjector, type FaultInjector } from './faultInjector';

/** What differs between running the fakes in Node and in a browser. */
export interface FakeHost extends SharingHost {
  readonly samplePhotos: Record<SampleName, CapturedPhoto>;
  readonly readPixels: PhotoStorage['readPixels'];
  readonly loadPoseModel: StoreServices['loadPoseModel'];
}

/** The store services, with the controls of each fake. It outlives each launch of the app. */
export interface FakePhone extends StoreServices {
  readonly clock: FakeClock;
  readonly notifications: FakeNotifications;
  readonly camera: FakeCamera;
  readonly photos: FakePhotoStorage;
  readonly sharing: FakeSharing;
  readonly feedback: FakeFeedback;
  readonly system: FakeSystem;
  readonly databaseFile: DatabaseFile;
  readonly faults: FaultInjector;
  readonly samplePhotos: FakeHost['samplePhotos'];
  /** Replaces the real model, for example with one that fails to load. */
  setPoseModelLoader: (loader: StoreServices['loadPoseModel']) => void;
}

export async function createFakePhone(
  host: FakeHost,
  timeZone: string,
  localTime?: string,
): Promise<FakePhone> {
  const clock = createFakeClock(timeZone, localTime);
  const faults = createFaultInjector();
  const databaseFile = await createDatabaseFile(faults);
  const photos = createFakePhotoStorage(faults, host.readPixels);
  const system = createFakeSystem(clock, photos.clearTemporary);
  let { loadPoseModel } = host;

  return {
    clock,
    faults,
    databaseFile,
    photos,
    system,
    samplePhotos: host.samplePhotos,
    openDatabase: databaseFile.open,
    notifications: createFakeNotifications(clock, system),
    camera: createFakeCamera(photos, host.samplePhotos.upright),
    sharing: createFakeSharing(faults, host),
    feedback: createFakeFeedback(),
    loadPoseModel: () => loadPoseModel(),
    setPoseModelLoader: (loader) => void (loadPoseModel = loader),
  };
}
