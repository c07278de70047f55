import { queryClient } from './queryClient';

const TOKEN_STORAGE_KEY = 'cocuyo.sessionToken';

export function getSessionToken(): string | null {
  return localStorage.getItem(TOKEN_STORAGE_KEY);
}

/** Stores `token`, or removes it if `null`, and discards the previous user's cached data. */
export function setSessionToken(token: string | null): void {
  if (token === null) {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
  } else {
    localStorage.setItem(TOKEN_STORAGE_KEY, token);
  }
  void queryClient.resetQueries();
}
