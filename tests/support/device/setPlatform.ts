import { Platform } from 'react-native';

const defaultPlatform = Platform.OS;

afterEach(() => setPlatform(defaultPlatform));

/** Sets `Platform.OS` until the end of the current test. */
export function setPlatform(platform) {
  Object.assign(Platform, { OS: platform });
}
