/** The bodies of the scans that a screen sends from now on. */
export function checkInsFrom({page}) {
  const bodies = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/checkins') &&
      request.method() === 'POST' &&
      bodies.push(request.postDataJSON()),
  );
  return bodies;
}
