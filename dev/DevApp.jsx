import { createNavigationContainerRef } from '@react-navigation/native';

import App from '../src/App';
import { createDevServices } from './createDevServices';
import DevPanel from './panel/DevPanel';

const services = createDevServices();
const navigationRef = createNavigationContainerRef();

// For journeys and the debugger console.
globalThis.zeroward = { services, navigationRef };

export default function DevApp() {
  return (
    <>
      <App services={services} navigationRef={navigationRef} />
      <DevPanel services={services} />
    </>
  );
}
