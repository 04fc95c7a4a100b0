/** Top and bottom colours of a vertical gradient. */
export type Gradient = readonly [string, string];

export interface MarkPalette {
  body: Gradient;
  bells: Gradient;
}

/** The mark lies inside a circle of this radius around the origin. */
export const MARK_RADIUS = 404;

export function drawGradient(
  id: string,
  [topColor, bottomColor]: Gradient,
  radius: number,
): string {
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${-radius}" y2="${radius}">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

/** A dome whose lower edge is concentric with the clock face. */
function drawBell(angleDeg: number): string {
  return `<path transform="rotate(${angleDeg})" stroke-width="36"
    d="M-96 -304A102 102 0 0 1 96 -304A319 319 0 0 0 -96 -304Z"/>`;
}

const HAMMER = '<path stroke-width="44" d="M-22 -323H22"/>';

function drawFoot(angleDeg: number): string {
  return `<path transform="rotate(${angleDeg})" stroke-width="66" d="M0 240V332"/>`;
}

/**
 * A twin-bell alarm clock with a video camera on its face. The camera is a hole, so that the mark
 * also works where the system keeps only its alpha channel.
 */
export function drawMark({ body, bells }: MarkPalette): string {
  return `${drawGradient('body', body, MARK_RADIUS)}${drawGradient('bells', bells, MARK_RADIUS)}
  <mask id="camera" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
    <circle r="${MARK_RADIUS}" fill="white"/>
    <rect x="-166" y="-106" width="226" height="212" rx="56"/>
    <path d="M104 -22L166 -70V70L104 22Z" stroke="black" stroke-width="32" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(0 10)" stroke-linecap="round" stroke-linejoin="round">
    <g fill="url(#bells)" stroke="url(#bells)">${drawBell(-39)}${drawBell(39)}${HAMMER}</g>
    <g stroke="url(#body)">${drawFoot(-37)}${drawFoot(37)}</g>
    <circle r="270" fill="url(#body)" mask="url(#camera)"/>
  </g>`;
}
