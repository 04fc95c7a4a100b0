import type { GoogleEvent } from '../../../dev/google/google-event';
import type { HttpFetch } from '../../../src/adapters/google/http-fetch';

interface EventPage {
  kind: string;
  items?: GoogleEvent[];
  nextPageToken?: string;
}

function parsePage(body: string): EventPage | null {
  try {
    const page: EventPage = JSON.parse(body);
    return page.kind === 'calendar#events' ? page : null;
  } catch {
    // A truncated or HTML body is an injected fault.
    return null;
  }
}

/** Reads the event listings from the HTTP responses, independently of the app's adapters. */
export class ListingRecorder {
  private readonly listings = new Map<string, { events: GoogleEvent[]; isComplete: boolean }>();

  wrapFetch(fetch: HttpFetch): HttpFetch {
    return async (url, options) => {
      const { pathname, searchParams } = new URL(url);
      if (!searchParams.has('timeMin')) return fetch(url, options);
      const calendarId = decodeURIComponent(pathname.split('/').at(-2) ?? '');
      const previous = searchParams.has('pageToken') ? this.listings.get(calendarId) : undefined;
      const listing = previous ?? { events: [], isComplete: false };
      this.listings.set(calendarId, listing);
      const response = await fetch(url, options);
      const page = response.status === 200 ? parsePage(await response.text()) : null;
      listing.events.push(...(page?.items ?? []));
      listing.isComplete = page !== null && page.nextPageToken === undefined;
      return response;
    };
  }

  /** Returns null unless Google has served the last page of the calendar's latest listing. */
  getCompleteListing(calendarId: string): GoogleEvent[] | null {
    const listing = this.listings.get(calendarId);
    return listing?.isComplete ? listing.events : null;
  }
}
