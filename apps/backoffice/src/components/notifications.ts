import { notifications } from '@mantine/notifications';

export function showSuccess(message: string): void {
  notifications.show({ message, color: 'positive', withBorder: true, withCloseButton: false });
}

export function showFailure(message: string): void {
  notifications.show({ message, color: 'danger', withBorder: true, withCloseButton: false });
}
