// A phone holds the whole app, and its store upgrades it. The web twin does both.
import type * as Web from './upgrades.web';

export const keepFilesOnDevice: typeof Web.keepFilesOnDevice = () => () => {};
export const upgradeWhenLeftAlone = () => (): void => {};
export const reloadIfOutdated: typeof Web.reloadIfOutdated = async () => {};
export const resumeAfterUpgrade = (): void => {};
