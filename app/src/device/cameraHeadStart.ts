/** A phone's camera session belongs to its view, and cannot begin before it. */
export async function giveCameraHeadStart(): Promise<void> {}
