import { MEETING_SERVICES, type MeetingService } from './meeting-services.ts';
import type { HttpUrlParts } from './parse-http-url.ts';

const SERVICES_BY_DOMAIN = new Map(
  MEETING_SERVICES.flatMap((service) => service.domains.map((domain) => [domain, service])),
);
const INFORMATION_HOST_PATTERN = /^(?:blog|community|dialin|docs|help|status|support)\./;

/** Returns the service that a URL joins, or null. Domains match on label boundaries only. */
export function identifyService({ host, resource }: HttpUrlParts): MeetingService | null {
  let labelIndex = 0;
  do {
    const service = SERVICES_BY_DOMAIN.get(host.slice(labelIndex));
    if (service?.joinPattern.test(resource) && !INFORMATION_HOST_PATTERN.test(host)) return service;
    labelIndex = host.indexOf('.', labelIndex) + 1;
  } while (labelIndex > 0);
  return null;
}
