import axios from 'axios';
import { getErrorResponse } from './getErrorResponse';
import { getSessionToken, setSessionToken } from './sessionToken';

const REQUEST_TIMEOUT_MS = 30_000;

export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use((config) => {
  const token = getSessionToken();
  if (token) {
    config.headers.setAuthorization(`Bearer ${token}`);
  }
  return config;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (getErrorResponse(error)?.code === 'invalid_session' && getSessionToken()) {
    setSessionToken(null);
  }
  throw error;
});
