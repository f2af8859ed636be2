import { createNativeServices } from '../src/native/createNativeServices';
import { registerApp } from '../src/registerApp';
import { FakeBilling } from './fakes/FakeBilling';

// The iOS simulator shares the host's loopback; Android needs `adb reverse tcp:8787 tcp:8787`.
const DEV_API_URL = 'http://localhost:8787';

const services = createNativeServices(DEV_API_URL);
registerApp({ ...services, billing: new FakeBilling(services.api) });
