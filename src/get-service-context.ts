import { createNotificationTexts } from './i18n/create-notification-texts';
import type { ServiceDependencies } from './services/app-dependencies';
import { createServiceContext, type ServiceContext } from './services/service-context';

const contexts = new WeakMap<ServiceDependencies, ServiceContext>();

/**
 * Returns the one context of `dependencies`, which the screens and the background task share.
 * Throws if the database cannot be opened; a later call tries again.
 */
export function getServiceContext(dependencies: ServiceDependencies): ServiceContext {
  const context =
    contexts.get(dependencies) ?? createServiceContext(dependencies, createNotificationTexts);
  contexts.set(dependencies, context);
  return context;
}
