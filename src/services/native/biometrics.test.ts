import { NativeModules } from 'react-native';

const nativeBiometrics = {
  isSensorAvailable: jest.fn(),
  simplePrompt: jest.fn(),
};
const nativeDeviceInfo = {
  isPinOrFingerprintSet: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.ReactNativeBiometrics = nativeBiometrics;
NativeModules.RNDeviceInfo = nativeDeviceInfo;

// Both libraries read their native module when they load.
const biometrics = require('./biometrics').createBiometrics();

function createIosError(errorCode) {
  const message = `Error Domain=com.apple.LocalAuthentication Code=${errorCode} "Fehler."`;
  return Object.assign(new Error(message), { code: 'biometric_error' });
}

function createAndroidError(errorCode) {
  return Object.assign(new Error('Fehler.'), { code: String(errorCode) });
}

it.each([
  ['biometric', false],
  ['passcode', true],
])(
  'opens the %s prompt with allowDeviceCredentials %s',
  async (method, allowDeviceCredentials) => {
    nativeBiometrics.simplePrompt.mockResolvedValue({ success: true });
    await biometrics.authenticate(method, 'Unlock');
    expect(nativeBiometrics.simplePrompt).toHaveBeenLastCalledWith(
      expect.objectContaining({
        promptMessage: 'Unlock',
        allowDeviceCredentials,
      }),
    );
  },
);

it.each([
  [true, 'succeeded'],
  [false, 'cancelled'],
])('converts success %s to %s', async (success, expected) => {
  nativeBiometrics.simplePrompt.mockResolvedValue({ success });
  expect(await biometrics.authenticate('biometric', 'Unlock')).toBe(expected);
});

it.each([
  ['an iOS mismatch', 'failed', createIosError(-1)],
  ['an iOS system cancel', 'cancelled', createIosError(-4)],
  ['an iOS lockout', 'lockedOut', createIosError(-8)],
  ['an Android timeout', 'failed', createAndroidError(3)],
  ['an Android system cancel', 'cancelled', createAndroidError(5)],
  ['an Android lockout', 'lockedOut', createAndroidError(7)],
  ['a permanent Android lockout', 'lockedOut', createAndroidError(9)],
  ['an error without a code', 'failed', new Error('No activity')],
])('converts %s to %s', async (_name, expected, error) => {
  nativeBiometrics.simplePrompt.mockRejectedValue(error);
  expect(await biometrics.authenticate('biometric', 'Unlock')).toBe(expected);
});

it('does not count the passcode as an available biometric', async () => {
  nativeBiometrics.isSensorAvailable.mockImplementation(async options => ({
    available: options.allowDeviceCredentials,
  }));
  expect(await biometrics.isBiometricAvailable()).toBe(false);
});

it('detects a passcode that was removed after an earlier check', async () => {
  nativeDeviceInfo.isPinOrFingerprintSet.mockResolvedValue(true);
  expect(await biometrics.hasDevicePasscode()).toBe(true);
  nativeDeviceInfo.isPinOrFingerprintSet.mockResolvedValue(false);
  expect(await biometrics.hasDevicePasscode()).toBe(false);
});

it('rejects when the passcode check fails', async () => {
  nativeDeviceInfo.isPinOrFingerprintSet.mockRejectedValue(new Error('EIO'));
  await expect(biometrics.hasDevicePasscode()).rejects.toThrow('EIO');
});
