const APP_URL = 'sunslot://';
const PLANT_URL_PREFIX = `${APP_URL}plant/`;

export function createWidgetUrl(plantId?: string): string {
  return plantId ? PLANT_URL_PREFIX + encodeURIComponent(plantId) : APP_URL;
}

/** Returns the plant ID. Any app can send a link, so `url` may be malformed. */
export function parseWidgetUrl(url: string): string | undefined {
  if (!url.startsWith(PLANT_URL_PREFIX)) {
    return undefined;
  }
  try {
    return decodeURIComponent(url.slice(PLANT_URL_PREFIX.length)) || undefined;
  } catch {
    return undefined;
  }
}
