import type {
  PermissionAdapter,
  PermissionStatus,
} from '@cocuyo/mobile/services/device/permission';

/** Grants on request. Set `permission.<name>` in session storage to `blocked` to see a refusal. */
export function createFakePermission(name: string): PermissionAdapter {
  const key = `permission.${name}`;
  return {
    getPermission: async () => (sessionStorage.getItem(key) ?? 'undetermined') as PermissionStatus,
    async requestPermission() {
      sessionStorage.setItem(key, 'granted');
      return 'granted';
    },
  };
}
