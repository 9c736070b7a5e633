import type { ReactElement } from 'react';
import uuid from 'react-native-uuid';
import { App } from './App';
import { openStorage } from './state/device/openStorage';
import { systemDevice } from './state/device/systemDevice';
import { createAppStore } from './state/store';

// Made once for the process, so that the database is opened once however often Android remounts the app.
const store = createAppStore({
  openStorage,
  device: systemDevice,
  now: () => new Date().toISOString(),
  newId: () => uuid.v4(),
});

/** The app on the real device. */
export function Root(): ReactElement {
  return <App store={store} />;
}
