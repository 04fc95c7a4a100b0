import { decode as decodeBase64 } from 'js-base64';

import { parseHttpUrl, type HttpUrlParts } from './parse-http-url.ts';

export interface Link extends HttpUrlParts {
  url: string;
}

interface Redirector {
  hostPattern: RegExp;
  /** Matches the resource of a redirect. Group 1 is the encoded target. */
  resourcePattern: RegExp;
  /** Returns null if the encoding is malformed. */
  decodeTarget: (encodedTarget: string, replacements: string) => string | null;
}

const MAX_REDIRECT_DEPTH = 8;
const BASE64URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const PROOFPOINT_HOST_PATTERN = /^urldefense\.(?:proofpoint\.com|com|us)$/;

/** Decodes exactly once, and keeps `+`, which a passcode can contain. */
function decodePercentEscapes(encodedTarget: string): string | null {
  try {
    return decodeURIComponent(encodedTarget).trim().replaceAll(' ', '%20');
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

function decodeProofpointV2(encodedTarget: string): string | null {
  return decodePercentEscapes(encodedTarget.replaceAll('-', '%').replaceAll('_', '/'));
}

/** `*` takes one character of `replacements` (base64url); `**A` takes two, `**B` three, etc. */
function decodeProofpointV3(encodedTarget: string, replacements: string): string | null {
  if (replacements.length % 4 === 1) return null;
  const characters = Array.from(decodeBase64(replacements));
  let usedCount = 0;
  const target = encodedTarget.replace(/\*(?:\*([\w-]))?/g, (_, runCode?: string) => {
    const runLength = runCode === undefined ? 1 : BASE64URL_ALPHABET.indexOf(runCode) + 2;
    usedCount += runLength;
    return characters.slice(usedCount - runLength, usedCount).join('');
  });
  // Proofpoint can collapse the two slashes after the scheme into one.
  return usedCount > characters.length ? null : target.replace(/^(https?:\/)(?!\/)/i, '$1/');
}

const REDIRECTORS: readonly Redirector[] = [
  {
    hostPattern: /^(?:www\.)?google\.(?:com|[a-z]{2}|com?\.[a-z]{2})$/,
    resourcePattern: /^\/url\?(?:[^#]*?&)??(?:q|url)=([^&]+)/,
    decodeTarget: decodePercentEscapes,
  },
  {
    hostPattern: /(?:^|\.)safelinks\.protection\.(?:outlook\.com|office365\.us)$/,
    resourcePattern: /[?&]url=([^&]+)/i,
    decodeTarget: decodePercentEscapes,
  },
  {
    hostPattern: /^linkprotect\.cudasvc\.com$/,
    resourcePattern: /[?&]a=([^&]+)/,
    decodeTarget: decodePercentEscapes,
  },
  {
    hostPattern: PROOFPOINT_HOST_PATTERN,
    resourcePattern: /^\/v2\/url\?(?:[^#]*?&)??u=([^&]+)/,
    decodeTarget: decodeProofpointV2,
  },
  {
    hostPattern: PROOFPOINT_HOST_PATTERN,
    resourcePattern: /^\/v3\/__(.+)__;([\w-]*)/,
    decodeTarget: decodeProofpointV3,
  },
];

/** Returns the target of a redirect, null if it is malformed, or `link.url` for any other link. */
function getRedirectTarget(link: Link): string | null {
  for (const { hostPattern, resourcePattern, decodeTarget } of REDIRECTORS) {
    if (!hostPattern.test(link.host)) continue;
    const [, encodedTarget, replacements = ''] = resourcePattern.exec(link.resource) ?? [];
    if (encodedTarget !== undefined) return decodeTarget(encodedTarget, replacements);
  }
  return link.url;
}

/**
 * Removes the redirect wrappers around `url`, without a network request. Returns null if `url` or
 * a target is not http(s), a wrapper is malformed, or the nesting exceeds MAX_REDIRECT_DEPTH.
 */
export function unwrapRedirects(url: string, depth = 0): Link | null {
  const parts = parseHttpUrl(url);
  if (parts === null || depth > MAX_REDIRECT_DEPTH) return null;
  const link = { url, host: parts.host, resource: parts.resource };
  const target = getRedirectTarget(link);
  if (target === url) return link;
  return target === null ? null : unwrapRedirects(target, depth + 1);
}
