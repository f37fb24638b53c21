import { randomInt, randomUUID } from 'node:crypto';
import { DEFAULT_ROLE_FLAGS } from '../../lib/domain/permissions';
import { buildMember } from '../factories';
import { createDatabase } from './database';
import { ensure } from './failures';

/** Creates the users, sessions and accounts of the in-memory server. */
export function createAuth(getNow) {
  const databasesByAccountId = new Map();
  const userIdsByAddress = new Map();
  const sessionsByToken = new Map();
  /** The codes and link tokens that were sent, as `{ address, secret, isUsed }`. */
  const challenges = [];

  function listMemberships(userId) {
    return [...databasesByAccountId].flatMap(([accountId, database]) =>
      database
        .listBy('member', 'userId', userId)
        .filter(({ active }) => active)
        .map(({ id, role }) => ({
          accountId,
          accountName: database.get('account', accountId).name,
          memberId: id,
          role,
        })),
    );
  }

  function createSession(userId, chosenAccountId) {
    const memberships = listMemberships(userId);
    const accountId = chosenAccountId ?? memberships[0]?.accountId ?? null;
    const session = { token: randomUUID(), userId, accountId, memberships };
    sessionsByToken.set(session.token, session);
    return session;
  }

  /** Starts a session for the user at a phone number or e-mail address, and binds invitations. */
  function signIn(address) {
    if (!userIdsByAddress.has(address)) userIdsByAddress.set(address, randomUUID());
    const userId = userIdsByAddress.get(address);
    for (const database of databasesByAccountId.values()) {
      const invitation = database
        .list('member')
        .find((member) => !member.userId && [member.phone, member.email].includes(address));
      if (invitation) {
        database.runTransaction(() => database.put('member', { ...invitation, userId }));
      }
    }
    return createSession(userId);
  }

  function verifyChallenge(isMatch, failureCode) {
    const challenge = challenges.find((candidate) => !candidate.isUsed && isMatch(candidate));
    ensure(challenge, failureCode, 'no unused code or link token matches');
    challenge.isUsed = true;
    return signIn(challenge.address);
  }

  function createAccount(userId, { id, name }) {
    if (databasesByAccountId.has(id)) return createSession(userId, id);
    const database = createDatabase();
    const updatedAt = getNow();
    database.runTransaction(() => {
      database.put('account', { id, name, ownerUserId: userId, createdAt: updatedAt, updatedAt });
      database.put('member', buildMember({ role: 'owner', userId, name: '' }));
      for (const [role, flags] of Object.entries(DEFAULT_ROLE_FLAGS)) {
        database.put('rolePermission', { id: randomUUID(), role, flags, updatedAt });
      }
    });
    databasesByAccountId.set(id, database);
    return createSession(userId, id);
  }

  return {
    databasesByAccountId,
    sessionsByToken,
    signIn,
    createAccount,
    listMemberships,
    getLastSecret: () => challenges.at(-1).secret,
    requestOtp: ({ phone }) =>
      challenges.push({ address: phone, secret: String(randomInt(100_000, 1_000_000)) }),
    requestLink: ({ email }) => challenges.push({ address: email, secret: randomUUID() }),
    verifyOtp({ phone, code }) {
      const hasOpenCode = challenges.some(({ address, isUsed }) => address === phone && !isUsed);
      ensure(hasOpenCode, 'code_expired', 'no unused code was sent to the phone number');
      return verifyChallenge(
        ({ address, secret }) => address === phone && secret === code,
        'code_invalid',
      );
    },
    verifyLink: ({ token }) => verifyChallenge(({ secret }) => secret === token, 'link_invalid'),
    switchAccount(userId, { accountId }) {
      const isMember = listMemberships(userId).some(
        (membership) => membership.accountId === accountId,
      );
      ensure(isMember, 'forbidden', `user ${userId} is not a member of account ${accountId}`);
      return createSession(userId, accountId);
    },
  };
}
