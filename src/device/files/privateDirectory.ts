import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup: (directoryUri: string) => void;
}

/** Returns the directory of the database and the photos, which may not exist yet. */
export function getPrivateDirectory(): Directory {
  return new Directory(Paths.document, 'private');
}

/** Creates the private directory and excludes it from backups. Call it before writing there. */
export function preparePrivateDirectory(): Directory {
  const directory = getPrivateDirectory();
  directory.create({ idempotent: true });
  // On Android, the rules of plugins/withAndroidPrivacy.ts exclude every file.
  if (Platform.OS === 'ios') {
    requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeFromBackup(directory.uri);
  }
  return directory;
}
