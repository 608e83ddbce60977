import { createSigner, createVerifier } from 'fast-jwt';
import { SECOND_MS, type Clock } from '../../clock.js';
import { ProblemError } from '../../http/problem.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

export interface AccessTokenCodec {
  sign(identity: SessionIdentity): string;
  /** Throws `invalid_token` for a malformed, forged or expired token. */
  verify(token: string): SessionIdentity;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export function createAccessTokenCodec(secret: string, clock: Clock): AccessTokenCodec {
  const signClaims = createSigner<Claims>({ key: secret, algorithm: 'HS256', noTimestamp: true });
  const verifyClaims = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    requiredClaims: ['sub', 'sid', 'exp'],
    // The library reads the system time, so `exp` is compared with `clock` below.
    ignoreExpiration: true,
  });
  const getEpochSeconds = () => Math.floor(clock.now().getTime() / SECOND_MS);

  function readClaims(token: string): Claims {
    try {
      return verifyClaims(token) as Claims;
    } catch {
      throw new ProblemError('invalid_token', 'access token is malformed or has a bad signature');
    }
  }

  return {
    sign: ({ userId, sessionId }) =>
      signClaims({
        sub: userId,
        sid: sessionId,
        exp: getEpochSeconds() + ACCESS_TOKEN_LIFETIME_SECONDS,
      }),
    verify(token) {
      const { sub, sid, exp } = readClaims(token);
      if (exp <= getEpochSeconds()) throw new ProblemError('invalid_token', 'access token expired');
      return { userId: sub, sessionId: sid };
    },
  };
}
