import { createNavigationContainerRef } from '@react-navigation/native';
import { deleteApp, getApp } from 'firebase/app';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import App from '../src/App';
import { createDevServices } from './createDevServices';
import DevPanel from './panel/DevPanel';

const navigationRef = createNavigationContainerRef();
const launchStore = createStore(() => ({ services: null }));

/** Mounts the app on new services. */
function startApp() {
  const services = createDevServices();
  // For journeys and the debugger console.
  globalThis.zeroward = { services, navigationRef, startApp, stopApp };
  launchStore.setState({ services });
}

/** Unmounts the app and closes its Firebase clients, so that the next journey can call `startApp`. */
async function stopApp() {
  launchStore.setState({ services: null });
  await deleteApp(getApp());
}

startApp();

export default function DevApp() {
  const { services } = useStore(launchStore);
  if (!services) return null;

  return (
    <>
      <App services={services} navigationRef={navigationRef} />
      <DevPanel services={services} />
    </>
  );
}
