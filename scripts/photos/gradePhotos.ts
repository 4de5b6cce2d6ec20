import path from 'node:path';

import { gradePhoto } from './gradePhoto';
import { getDirectoryArgument, listPhotoFiles } from './photoDirectory';
import { reportError } from './reportError';

async function gradePhotos(): Promise<void> {
  const directory = getDirectoryArgument('grade:photos');
  for (const file of listPhotoFiles(directory)) {
    try {
      console.log(JSON.stringify({ file, ...(await gradePhoto(path.join(directory, file))) }));
    } catch (error) {
      reportError(error, file);
    }
  }
}

gradePhotos().catch(reportError);
