import type { Schema } from 'yup';
import { mixed } from 'yup';

import { hasErrorCode } from '@/utils/AppError';

import type { Api } from '../http/createApi';

/** An inverter's settings, each in the type that the cloud reported it in. */
export type WireSettings = Record<string, unknown>;

const settingsSchema: Schema<WireSettings> = mixed(
  (value): value is WireSettings =>
    typeof value === 'object' && !Array.isArray(value),
).required();

function getSettingsPath(serial: string): string {
  return `/common/setting/${encodeURIComponent(serial)}`;
}

export function readSettings(api: Api, serial: string): Promise<WireSettings> {
  return api.get(`${getSettingsPath(serial)}/read`, {}, settingsSchema);
}

/** Returns no settings to an account that may see only the readings. */
export async function readSettingsIfPermitted(
  api: Api,
  serial: string,
): Promise<WireSettings> {
  try {
    return await readSettings(api, serial);
  } catch (error) {
    if (hasErrorCode(error, 'notPermitted')) {
      return {};
    }
    throw error;
  }
}

/** Resolves when the cloud has queued the write, which may still be lost. */
export function postSettings(
  api: Api,
  serial: string,
  group: WireSettings,
): Promise<void> {
  return api.post(`${getSettingsPath(serial)}/set`, { sn: serial, ...group });
}
