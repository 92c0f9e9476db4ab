import fc from 'fast-check';

import { classifyReadRefusal } from '@/api/sunsynk/http/classifyRefusal';
import { parseEnvelope } from '@/api/sunsynk/http/parseEnvelope';
import { refreshPlants } from '@/operations/plants/refreshPlants';
import { getErrorCode } from '@/utils/AppError';
import { SECOND_MS } from '@/utils/duration';

import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import type { Reply } from '../../support/sunsynk/replies';
import {
  CAPTIVE_PORTAL,
  createHttpError,
  createRefusal,
  NO_PERMISSION,
} from '../../support/sunsynk/replies';

function getParseError({ status, body }: Reply): unknown {
  try {
    parseEnvelope('/path', status, body, classifyReadRefusal);
  } catch (error) {
    return error;
  }
}

describe('parseEnvelope', () => {
  it.each([
    ['unauthorized', { status: 401, body: '' }],
    ['unauthorized', createRefusal(401, '')],
    ['unauthorized', createRefusal(1, 'Token has expired')],
    ['notPermitted', NO_PERMISSION],
    ['serverError', createRefusal(1, 'System busy')],
    ['serverError', createRefusal(500, 'Invalid token store')],
    ['serverError', { status: 502, body: '<html>Bad gateway</html>' }],
    ['serverError', createHttpError(404)],
    ['unreachable', CAPTIVE_PORTAL],
    ['invalidResponse', { status: 200, body: '[]' }],
  ])('throws %s for %j', (code, reply) => {
    expect(getErrorCode(getParseError(reply))).toBe(code);
  });

  it('does not quote a message that echoes the token', () => {
    const error = getParseError(createRefusal(401, 'Invalid token: abc123'));

    expect(String(error)).not.toContain('abc123');
  });

  it('throws only an AppError, whatever the response', () => {
    const envelope = fc.record(
      { code: fc.jsonValue(), msg: fc.jsonValue(), success: fc.jsonValue() },
      { requiredKeys: [] },
    );
    const reply = fc.record({
      status: fc.constantFrom(200, 204, 400, 401, 403, 500),
      body: fc.oneof(
        fc.string(),
        fc.json(),
        envelope.map(value => JSON.stringify(value)),
      ),
    });

    fc.assert(
      fc.property(reply, value => {
        const error = getParseError(value);
        return error === undefined || getErrorCode(error) !== 'unexpected';
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('back-off after HTTP 429', () => {
  async function createLimitedContext(headers?: Reply['headers']) {
    const { server, services, fakes } = await createSunsynkContext();
    server.setFault({ status: 429, body: '', headers });
    /** Resolves with whether the call reached the server. */
    const callAfter = async (delaySeconds: number) => {
      fakes.clock.advance(delaySeconds * SECOND_MS);
      const requestCount = server.requests.length;
      await refreshPlants(services).catch(() => {});
      return server.requests.length > requestCount;
    };
    await callAfter(0);
    return { server, services, callAfter };
  }

  it('reports rateLimited during the delay', async () => {
    const { server, services } = await createLimitedContext();
    server.setFault();

    await expect(refreshPlants(services)).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it('waits 30 s, and then twice as long', async () => {
    const { callAfter } = await createLimitedContext();

    expect(await callAfter(29)).toBe(false);
    expect(await callAfter(1)).toBe(true);
    expect(await callAfter(59)).toBe(false);
    expect(await callAfter(1)).toBe(true);
  });

  it('follows Retry-After', async () => {
    const { callAfter } = await createLimitedContext({ 'Retry-After': '120' });

    expect(await callAfter(119)).toBe(false);
    expect(await callAfter(1)).toBe(true);
  });

  it('starts again at 30 s after a success', async () => {
    const { server, callAfter } = await createLimitedContext();
    server.setFault();
    await callAfter(30);
    server.setFault({ status: 429, body: '' });
    await callAfter(0);

    expect(await callAfter(30)).toBe(true);
  });
});
