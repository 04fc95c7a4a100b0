import type { FakePhone } from '../../dev/fake-phone';
import { getServiceContext } from '../../src/get-service-context';
import { startApp } from '../../src/services/start-app';

/** Starts the app's services, with no screen, in a new process. A second call is a restart. */
export async function startServices(phone: FakePhone) {
  const context = getServiceContext(phone.startProcess());
  startApp(context);
  await phone.process.waitUntilIdle();
  return context;
}
