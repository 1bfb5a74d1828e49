import { createDeferred } from '../../support/deferred';
import { simulateEvent } from '../../support/renderApp';

/** Keeps each call of `service[methodName]` pending until the returned function is called. */
export function blockCalls(service, methodName) {
  const { promise, resolve } = createDeferred();
  const originalMethod = service[methodName];
  service[methodName] = async (...parameters) => {
    await promise;
    return originalMethod(...parameters);
  };
  return () => simulateEvent(resolve);
}

export const blockDatabase = (device) => blockCalls(device.services.sqlConnection, 'getAllAsync');
