/** Each name has its own database and settings. */
export const deviceName: string =
  new URLSearchParams(location.search).get('device') || 'default';

/** The name in a form that is safe as a folder or a storage key. */
export const deviceKey = `furrow-${encodeURIComponent(deviceName)}`;
