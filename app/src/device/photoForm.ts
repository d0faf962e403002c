export interface PickedPhoto {
  /** Ready to upload. */
  form: FormData;
  bytes: number | null;
}

/** React Native's `FormData` takes a file by its address, not as a `Blob`. */
type PhoneFile = {uri: string; name: string; type: string};

export function photoForm(file: Blob | PhoneFile): FormData {
  const form = new FormData();
  form.append('photo', file as Blob);
  return form;
}
