import { getMd5Digest } from '@/api/sunsynk/auth/cryptography';
import { accountRepository } from '@/database/accountRepository';
import { linkAccount } from '@/operations/session/linkAccount';
import { TEST_LOGIN } from '@dev/testLogins';

import { NOW } from '../../support/builders';
import { PUBLIC_KEY } from '../../support/sunsynk/createAuthService';
import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import { limitToPath } from '../../support/sunsynk/createSunsynkServer';
import {
  CAPTIVE_PORTAL,
  createHttpError,
  createRefusal,
  createSuccess,
} from '../../support/sunsynk/replies';

const TOKEN_PATH = '/oauth/token/new';

describe('Sunsynk sign-in', () => {
  it('matches the reference signature', () => {
    expect(getMd5Digest('nonce=1700000000000&source=sunsynkPOWER_VIEW')).toBe(
      '6175e79a4c0ba73147ec272adee76611',
    );
  });

  it.each([
    ['region1', 'pv.inteless.com'],
    ['region2', 'api.sunsynk.net'],
  ] as const)('contacts only the host of %s', async (region, host) => {
    const { server } = await createSunsynkContext({
      account: { ...TEST_LOGIN, region },
    });

    expect(new Set(server.requests.map(request => request.host))).toEqual(
      new Set([host]),
    );
  });

  it('encrypts a password with characters outside ASCII', async () => {
    const { services } = await createSunsynkContext({
      account: { ...TEST_LOGIN, password: ' £5 größe ☀️ "&" ' },
    });

    expect(await accountRepository.get(services.database)).toBeDefined();
  });

  it('pads the same password differently each time', async () => {
    const { server, services } = await createSunsynkContext();

    await linkAccount(services, TEST_LOGIN);

    const ciphertexts = server.requests.flatMap(
      ({ body }) => body.password ?? [],
    );
    expect(new Set(ciphertexts).size).toBe(2);
  });

  it('takes the expiry from the response', async () => {
    const { services } = await createSunsynkContext();

    const account = await accountRepository.get(services.database);

    expect(account?.expiresAt).toBe(NOW + 604_799_000);
  });

  it('accepts a public key with a PEM header', async () => {
    const { server, services } = await createSunsynkContext({
      isLinked: false,
    });
    const pem = `-----BEGIN PUBLIC KEY-----\n${PUBLIC_KEY}\n-----END PUBLIC KEY-----`;
    server.setFault(limitToPath('publicKey', createSuccess(pem)));

    await expect(linkAccount(services, TEST_LOGIN)).resolves.toBeUndefined();
  });

  it('rejects a public key that is not RSA', async () => {
    const { server, services } = await createSunsynkContext({
      isLinked: false,
    });
    server.setFault(limitToPath('publicKey', createSuccess('bm90IGEga2V5')));

    await expect(linkAccount(services, TEST_LOGIN)).rejects.toMatchObject({
      code: 'invalidResponse',
    });
  });

  it('rejects a password that is too long for the key', async () => {
    const { services } = await createSunsynkContext({ isLinked: false });

    await expect(
      linkAccount(services, { ...TEST_LOGIN, password: 'x'.repeat(246) }),
    ).rejects.toMatchObject({ code: 'wrongCredentials' });
  });

  it.each([
    ['serverError', createHttpError(500)],
    ['serverError', createHttpError(404)],
    ['serverError', { status: 403, body: '<html>Blocked</html>' }],
    ['serverError', createRefusal(1, 'Sign check failed')],
    ['wrongCredentials', createRefusal(102, 'Account or password error', 401)],
    [
      'verificationRequired',
      createRefusal(
        102,
        'Too many login failures, enter the verification code',
      ),
    ],
    ['accountActionRequired', createRefusal(113, 'Change your password')],
    ['accountActionRequired', createRefusal(114, 'Verify your email')],
    ['unreachable', CAPTIVE_PORTAL],
    ['invalidResponse', createSuccess({ expires_in: 60 })],
  ])('reports %s without a retry for %j', async (code, reply) => {
    const { server, services } = await createSunsynkContext({
      isLinked: false,
    });
    server.setFault(limitToPath(TOKEN_PATH, reply));

    await expect(linkAccount(services, TEST_LOGIN)).rejects.toMatchObject({
      code,
    });
    expect(server.requests.map(({ path }) => path)).toEqual([
      '/anonymous/publicKey',
      TOKEN_PATH,
    ]);
  });

  it('keeps the refresh token when a refresh returns none', async () => {
    const { server, services } = await createSunsynkContext();
    const reply = createSuccess({ access_token: 'new', expires_in: '60' });
    server.setFault(limitToPath(TOKEN_PATH, reply));
    const { signal } = new AbortController();

    const tokens = await services.cloud.refreshTokens(
      { ...TEST_LOGIN, accessToken: 'old', signal },
      'kept',
    );

    expect(tokens).toEqual({
      accessToken: 'new',
      refreshToken: 'kept',
      expiresAt: NOW + 60_000,
    });
  });
});
