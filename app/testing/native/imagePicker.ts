import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';

const CANCELLED: ImagePickerResponse = {didCancel: true};

export const photoLibrary = {
  /** What the picker answers. Unless told, the member cancels. */
  response: CANCELLED,
  lastOptions: null as ImageLibraryOptions | null,
  reset() {
    photoLibrary.response = CANCELLED;
    photoLibrary.lastOptions = null;
  },
};

export async function launchImageLibrary(options: ImageLibraryOptions) {
  photoLibrary.lastOptions = options;
  return photoLibrary.response;
}
