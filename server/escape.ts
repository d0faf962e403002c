/** For text that goes into HTML or XML. */
export const escapeMarkup = (text: string): string =>
  text.replace(/[<>&'"]/g, mark => `&#${mark.charCodeAt(0)};`);
