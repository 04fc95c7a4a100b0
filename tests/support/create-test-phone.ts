import initSqlJs from 'sql.js';

import { createScenarioPhone } from '../../dev/create-scenario-phone';
import type { FakePhone } from '../../dev/fake-phone';
import type { Scenario } from '../../dev/scenario';

const phones: FakePhone[] = [];

// Fails the test on a logged error that it did not take with `phone.logger.takeErrors()`.
afterEach(() => {
  const loggedErrors = phones.splice(0).flatMap((phone) => {
    phone.endProcess();
    return phone.logger.takeErrors();
  });
  const [firstError] = loggedErrors;
  if (firstError) {
    const lines = loggedErrors.map(({ message, error }) => `${message}: ${String(error)}`);
    throw new Error(`Unexpected logged errors:\n${lines.join('\n')}`, { cause: firstError.error });
  }
});

/** Returns a phone on which the app is not running. `Scenario` lists the defaults. */
export async function createTestPhone(scenario: Scenario = {}) {
  const phone = await createScenarioPhone(await initSqlJs(), scenario);
  phones.push(phone);
  return phone;
}
