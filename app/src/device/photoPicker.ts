import {launchImageLibrary} from 'react-native-image-picker';
import {photoForm, type PickedPhoto} from './photoForm';

/** More than the server keeps, and little enough for a weak signal. */
const LONGEST_SIDE = 2400;

/** Null if cancelled. The system's picker needs no permission. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    mediaType: 'photo',
    // The server cannot read HEIC. With a quality under 1 both platforms
    // encode it again as JPEG; without, iOS may only name it so.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  const [asset] = assets ?? [];
  if (!asset?.uri) {
    return null;
  }
  // Android goes on calling a converted photo `image/heic`.
  const format = asset.type === 'image/png' ? 'png' : 'jpeg';
  return {
    form: photoForm({
      uri: asset.uri,
      name: `photo.${format}`,
      type: `image/${format}`,
    }),
    bytes: asset.fileSize ?? null,
  };
}
