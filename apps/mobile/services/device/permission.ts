import type { PermissionResponse } from 'expo';

/** `blocked`: the system no longer prompts, so only Settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  return response.granted || response.canAskAgain ? response.status : 'blocked';
}
