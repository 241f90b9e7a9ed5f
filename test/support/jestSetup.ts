import { setTimeZone } from './timeZone';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./ModalMock'));

jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () =>
  require('./ScrollViewMock'),
);

// react-native-modal uses InteractionManager. docs/building.md lists it as an upgrade blocker.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

afterEach(() => setTimeZone('UTC'));
