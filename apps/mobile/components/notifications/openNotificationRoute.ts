import { router } from 'expo-router';

const TAB_ROUTE_PATTERN = /^\/(tickets|vouchers)(\?|$)/;

/** Returns to a tab instead of pushing a second copy of the tabs above the current screen. */
export function openNotificationRoute(route: string): void {
  if (TAB_ROUTE_PATTERN.test(route) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}
