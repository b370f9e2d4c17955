import { Directory, Paths } from 'expo-file-system';

/** In the document directory because the system may purge the cache while a dictation waits for the network. */
export function getRecordingDirectory(): Directory {
  return new Directory(Paths.document, 'recordings');
}

export function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Where Expo's pickers and image manipulator leave their copies of the user's documents. */
export function getPickerDirectories(): Directory[] {
  return ['DocumentPicker', 'ImagePicker', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));
}
