/** A phone's app is on the home screen already. */
export const InstallHint = (): null => null;
