import { View } from 'react-native';

export const VIEWFINDER_TEST_ID = 'viewfinder';

/** A test sets `status`, and `statusAfterRequest` for the user's answer to the system prompt. */
export function createTestPermission() {
  return {
    status: 'granted',
    statusAfterRequest: 'granted',
    async getPermission() {
      return this.status;
    },
    async requestPermission() {
      this.status = this.statusAfterRequest;
      return this.status;
    },
  };
}

export function createTestCamera() {
  return {
    ...createTestPermission(),
    Viewfinder: (props) => <View testID={VIEWFINDER_TEST_ID} {...props} />,
  };
}
