// The icon is a volume knob inside its scale. Coordinates are those of an
// Android adaptive icon: 108 units wide, centred on 0, visible within ±36.

const TICK_COUNT = 21;
const SCALE_RANGE_DEGREES = 270;
const POINTER_TICK_INDEX = 13;

const getTickAngle = index =>
  (index / (TICK_COUNT - 1) - 0.5) * SCALE_RANGE_DEGREES;

const POINTER_ROTATION = `rotate(${getTickAngle(POINTER_TICK_INDEX)})`;

function drawScale({ activeColor, inactiveColor, inactiveOpacity }) {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const isActive = index <= POINTER_TICK_INDEX;
    return `<line y1="-23.6" y2="-27.2" transform="rotate(${getTickAngle(index)})"
      stroke="${isActive ? activeColor : inactiveColor}"
      stroke-opacity="${isActive ? 1 : inactiveOpacity}"
      stroke-width="1.5" stroke-linecap="round"/>`;
  }).join('');
}

// SVG has no conic gradient, so the turned metal is drawn as overlapping wedges.
function drawTurnedMetal(radius) {
  const shadow = [150, 76, 35];
  const highlight = [250, 200, 163];
  return Array.from({ length: 360 }, (_, degrees) => {
    const phase = ((degrees + 40) * Math.PI) / 90;
    const brightness = ((1 + Math.cos(phase)) / 2) ** 1.7;
    const color = shadow.map((channel, index) =>
      Math.round(channel + (highlight[index] - channel) * brightness),
    );
    const endDegrees = Math.min(6, 360.5 - degrees);
    const endRadians = (endDegrees * Math.PI) / 180;
    const end = `${radius * Math.sin(endRadians)} ${-radius * Math.cos(endRadians)}`;
    return `<path d="M0 0V${-radius}A${radius} ${radius} 0 0 1 ${end}Z"
      transform="rotate(${degrees})" fill="rgb(${color})"/>`;
  }).join('');
}

const drawPointer = (color, width) =>
  `<line y1="-7.5" y2="-14" transform="${POINTER_ROTATION}" stroke="${color}"
    stroke-width="${width}" stroke-linecap="round"/>`;

function drawKnob(shadowOpacity) {
  return `<linearGradient id="rim" x2="0.5" y2="1">
      <stop stop-color="#FBD9BD"/><stop offset="0.5" stop-color="#B8693A"/><stop offset="1" stop-color="#5E2C11"/>
    </linearGradient>
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="1.8"/></filter>
    <circle cy="2.4" r="19" opacity="${shadowOpacity}" filter="url(#blur)"/>
    <circle r="19.2" fill="url(#rim)"/>
    <circle r="17.5" fill="#B8693A"/>
    ${drawTurnedMetal(17.6)}
    ${drawPointer('#FBF6EE', 2.4)}`;
}

const SCALE_COLORS = {
  light: {
    activeColor: '#8C4720',
    inactiveColor: '#2A221C',
    inactiveOpacity: 0.22,
  },
  dark: {
    activeColor: '#E09971',
    inactiveColor: '#F0E8DC',
    inactiveOpacity: 0.22,
  },
};

/** The knob and scale, for a 'light' or 'dark' background. */
const drawLogo = scheme =>
  drawScale(SCALE_COLORS[scheme]) + drawKnob(scheme === 'dark' ? 0.7 : 0.3);

const drawBackground = (cornerRadius = 0, size = 108) =>
  `<linearGradient id="panel" x2="0" y2="1">
    <stop stop-color="#3E2E23"/><stop offset="1" stop-color="#1A1612"/>
  </linearGradient>
  <rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#panel)"/>`;

/** White on transparent, for themed icons and the status bar. */
const drawMonochromeLogo = () =>
  `${drawScale({ activeColor: '#FFF', inactiveColor: '#FFF', inactiveOpacity: 0.4 })}
  <mask id="pointer"><circle r="20" fill="#FFF"/>${drawPointer('#000', 3.4)}</mask>
  <circle r="18.6" fill="#FFF" mask="url(#pointer)"/>`;

/** Wraps `content` in a square document that shows `viewSize` units. */
const createSvg = (viewSize, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">${content}</svg>`;

module.exports = { createSvg, drawBackground, drawLogo, drawMonochromeLogo };
