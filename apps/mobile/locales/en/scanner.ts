export const scanner = {
  primerTitle: 'Allow the camera',
  blocked: 'The permission is off. You can turn it on in Settings.',
  torchOn: 'Turn flashlight on',
  torchOff: 'Turn flashlight off',
  failedTitle: 'The camera did not start',
  failedMessage: 'Close other apps that use it and try again.',
};
