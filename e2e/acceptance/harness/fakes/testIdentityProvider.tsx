import { Button } from 'react-native';

/** An available provider whose account picker the user closes, until a test gives it a credential. */
export function createTestIdentityProvider(label) {
  return {
    isAvailable: jest.fn().mockResolvedValue(true),
    requestCredential: jest.fn().mockResolvedValue(null),
    SignInButton: ({ onPress }) => <Button title={label} onPress={onPress} />,
  };
}
