import {photoForm, type PickedPhoto} from './photoForm';

/** Null if cancelled. Call it from a tap, or the browser shows no dialog. */
export function pickPhoto(): Promise<PickedPhoto | null> {
  const input = document.createElement('input');
  input.type = 'file';
  // Safari converts HEIC to JPEG when the list leaves it out.
  input.accept = 'image/jpeg,image/png,image/webp';
  input.hidden = true;
  // Safari on iOS loses the events of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? {form: photoForm(file), bytes: file.size} : null);
    };
    input.click();
  });
}
