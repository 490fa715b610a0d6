import { addDays } from 'date-fns/addDays';

import { ProblemError } from './problem';
import { getRow, type ServerState } from './state';
import type { Schemas, User } from '../../src/domain/types';

export function createUser(state: ServerState, input: Schemas['UserInput']): User {
  const { displayName, role, password } = input;
  const username = normalizeUsername(input.username);
  if (findAccount(state, username)) {
    throw new ProblemError('already_exists', `username=${username} already exists`, 'username');
  }
  const user = { id: crypto.randomUUID(), username, displayName, role, active: true };
  state.accounts.set(user.id, { user, password });
  return user;
}

export function logIn(state: ServerState, credentials: Schemas['Credentials']): Schemas['LoginResult'] {
  const { username, password, deviceId } = credentials;
  const account = findAccount(state, normalizeUsername(username));
  if (!account || account.password !== password) {
    throw new ProblemError('invalid_credentials', 'username or password is incorrect');
  }
  const token = crypto.randomUUID();
  state.userIdsByToken.set(token, account.user.id);
  if (!state.deviceIds.includes(deviceId)) state.deviceIds.push(deviceId);
  return {
    token,
    expiresAt: addDays(new Date(), 30).toISOString(),
    user: account.user,
    company: state.company,
    receiptSeries: String(state.deviceIds.indexOf(deviceId) + 1).padStart(2, '0'),
  };
}

/** Returns the token's user, who must have `role` when it is given. */
export function authorizeToken(state: ServerState, token: string, role?: User['role']): User {
  const userId = state.userIdsByToken.get(token);
  if (!userId) throw new ProblemError('token_invalid', 'the bearer token is missing, expired or revoked');
  const { user } = getRow(state.accounts, userId);
  if (role && user.role !== role) throw new ProblemError('forbidden', `role=${user.role}, expected ${role}`);
  return user;
}

function findAccount(state: ServerState, username: string) {
  return [...state.accounts.values()].find(({ user }) => user.username === username);
}

function normalizeUsername(username: string): string {
  return username.trim().toLowerCase();
}
