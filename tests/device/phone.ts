import { basename, dirname, resolve } from 'node:path/posix';

// Stand-ins for the native libraries, written from their source. They show what the app asks
// of each library, and how it takes the answer; only a phone shows that the library obeys.
const TEMPORARY = { ios: '/sandbox/tmp/', android: '/data/user/0/app/cache' };

export function loadPhone(platform) {
  const files = new Set();
  const inTemporary = name =>
    `${TEMPORARY[platform].replace(/\/$/, '')}/${name}`;
  const native = {
    Linking: {
      canOpenURL: jest.fn(async () => true),
      openURL: jest.fn(async () => true),
    },
    Share: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
    AccessibilityInfo: {
      isScreenReaderEnabled: async () => true,
      isReduceMotionEnabled: async () => false,
      addEventListener: jest.fn(),
      announceForAccessibilityWithOptions: jest.fn(),
    },
    fs: {
      TemporaryDirectoryPath: TEMPORARY[platform],
      LibraryDirectoryPath: '/sandbox/Library',
      mkdir: jest.fn(async () => {}),
      readDir: jest.fn(async folder =>
        [...files]
          .filter(path => dirname(path) === resolve(folder))
          .map(path => ({ path, name: basename(path) })),
      ),
      unlink: jest.fn(async path => files.delete(path)),
      stat: async path =>
        files.has(path) ? { path } : Promise.reject(new Error('ENOENT')),
    },
    generatePDF: jest.fn(async ({ fileName }) => {
      const suffix =
        platform === 'android' ? native.generatePDF.mock.calls.length : '';
      const filePath = inTemporary(`${fileName}${suffix}.pdf`);
      files.add(filePath);
      return { filePath };
    }),
    shareFile: jest.fn(async () => ({ success: true })),
    keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
    openAsync: jest.fn(),
  };

  jest.resetModules();
  const { Linking, Share, AccessibilityInfo } = native;
  jest.doMock('react-native', () => ({ Linking, Share, AccessibilityInfo }));
  jest.doMock('@dr.pogodin/react-native-fs', () => native.fs);
  jest.doMock('react-native-html-to-pdf', () => ({
    generatePDF: native.generatePDF,
  }));
  jest.doMock('react-native-share', () => ({ open: native.shareFile }));
  jest.doMock('@sayem314/react-native-keep-awake', () => native.keepAwake);
  jest.doMock('@op-engineering/op-sqlite', () => ({
    openAsync: native.openAsync,
  }));
  // Jest resolves `./phone` to the iOS twin.
  jest.doMock('../../src/state/device/phone', () =>
    jest.requireActual(`../../src/state/device/phone.${platform}`),
  );

  return {
    ...native,
    files,
    inTemporary,
    device: require('../../src/state/device/systemDevice').systemDevice,
    openStorage: require('../../src/state/device/openStorage').openStorage,
  };
}
