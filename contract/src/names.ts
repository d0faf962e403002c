/** The one order of names, in both languages: Kazakh's alphabet holds Russian's. */
export const compareNames = new Intl.Collator('kk').compare;
