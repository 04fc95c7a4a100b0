import type { ServiceDependencies } from '../../src/services/app-dependencies';

export interface PortCall {
  methodName: string;
  parameters: unknown[];
  invoke(): Promise<unknown>;
}

const PORT_NAMES = [
  'alarmScheduler',
  'authClient',
  'calendarSource',
  'linkOpener',
  'networkMonitor',
  'notifier',
  'permissionManager',
] as const;

/** Routes every awaited port call through `handleCall`. Subscriptions (`on*`) pass directly. */
export function interceptPorts(
  dependencies: ServiceDependencies,
  handleCall: (call: PortCall) => Promise<unknown>,
): ServiceDependencies {
  const handler: ProxyHandler<object> = {
    get(port, key) {
      const member: unknown = Reflect.get(port, key);
      const methodName = String(key);
      if (typeof member !== 'function' || methodName.startsWith('on')) return member;
      return (...parameters: unknown[]) =>
        handleCall({ methodName, parameters, invoke: () => member(...parameters) });
    },
  };
  const ports = PORT_NAMES.map((name) => [name, new Proxy(dependencies[name], handler)]);
  return { ...dependencies, ...Object.fromEntries(ports) };
}
