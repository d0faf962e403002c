/** A phone's camera session belongs to its view, and cannot begin before it. */
export function giveCameraHeadStart(): void {}
