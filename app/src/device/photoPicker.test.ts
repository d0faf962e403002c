// eslint-disable-next-line @react-native/no-deep-imports -- it is only a global on a phone
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import {phone, resetPhone} from '../../testing/native/phone';
import {pickPhoto} from './photoPicker';

globalThis.FormData = PhoneFormData;
beforeEach(resetPhone);

test('a HEIC photo is encoded again and sent as JPEG', async () => {
  phone.photoLibrary.response = {
    assets: [{uri: 'file:///1.heic', type: 'image/heic', fileSize: 900}],
  };
  const {form, bytes} = await pickPhoto();

  expect(phone.photoLibrary.lastOptions.quality).toBeLessThan(1);
  expect(bytes).toBe(900);
  expect(form.getParts()).toMatchObject([
    {fieldName: 'photo', uri: 'file:///1.heic', type: 'image/jpeg'},
  ]);
});

test('cancelling gives null, and an error rejects', async () => {
  expect(await pickPhoto()).toBeNull();
  phone.photoLibrary.response = {errorCode: 'others'};
  await expect(pickPhoto()).rejects.toThrow('others');
});
