export interface Reply {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

export interface ServerRequest {
  method: string;
  host: string;
  path: string;
  query: Record<string, string>;
  accessToken?: string;
  body: Record<string, unknown>;
}

export function createSuccess(data: unknown): Reply {
  const envelope = { code: 0, msg: 'Success', success: true, data };
  return { status: 200, body: JSON.stringify(envelope) };
}

export function createRefusal(code: number, msg: string, status = 200): Reply {
  return { status, body: JSON.stringify({ code, msg, success: false }) };
}

/** The web framework's own error body, which is not an envelope. */
export function createHttpError(status: number): Reply {
  return { status, body: JSON.stringify({ status, error: 'Error' }) };
}

export const NO_PERMISSION = createRefusal(2, 'No Permissions');

export const CAPTIVE_PORTAL: Reply = {
  status: 200,
  body: '<!doctype html><title>Guest Wi-Fi</title>',
};
