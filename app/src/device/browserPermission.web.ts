/** Null where the browser's Permissions API is missing or lacks the name. */
export async function browserPermission(
  name: 'camera' | 'geolocation',
): Promise<PermissionState | null> {
  try {
    return (await navigator.permissions.query({name})).state;
  } catch {
    return null;
  }
}
