import { planeAround } from "../../../core/utils/geo.js";

// A lone line or a venue's pin is shown with this much ground around it.
const SMALLEST_SPAN_M = 400;
const PIXELS_PER_METRE = { min: 0.005, max: 12 };

/** A plane around `places`, and the centre and size in metres of the box that holds them. */
export const boundsOf = (places, smallestSpanM = SMALLEST_SPAN_M) => {
  const plane = planeAround(places[0]);
  let [left, right, bottom, top] = [0, 0, 0, 0];
  for (const { lat, lon } of places) {
    const { x, y } = plane.toXY(lat, lon);
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [bottom, top] = [Math.min(bottom, y), Math.max(top, y)];
  }
  const least = Math.max(right - left, top - bottom) < smallestSpanM / 4 ? smallestSpanM : 1;
  return {
    plane,
    x: (left + right) / 2,
    y: (bottom + top) / 2,
    widthM: Math.max(least, right - left),
    heightM: Math.max(least, top - bottom),
  };
};

// A view is `{left, top, scale}`: where the plane's origin falls on screen, and pixels a metre.

export const fittedView = (bounds, { width, height }, padding) => {
  const clearWidth = Math.max(1, width - padding.left - padding.right);
  const clearHeight = Math.max(1, height - padding.top - padding.bottom);
  const scale = Math.min(clearWidth / bounds.widthM, clearHeight / bounds.heightM);
  return {
    left: padding.left + clearWidth / 2 - bounds.x * scale,
    top: padding.top + clearHeight / 2 + bounds.y * scale,
    scale,
  };
};

/** `view`, magnified with the screen point `{x, y}` held still. */
export const zoomedView = (view, factor, { x, y }) => {
  const scale = Math.min(PIXELS_PER_METRE.max, Math.max(PIXELS_PER_METRE.min, view.scale * factor));
  const growth = scale / view.scale;
  return { left: x + (view.left - x) * growth, top: y + (view.top - y) * growth, scale };
};

export const toScreen = (plane, view, { lat, lon }) => {
  const { x, y } = plane.toXY(lat, lon);
  return { x: view.left + x * view.scale, y: view.top - y * view.scale };
};

export const fromScreen = (plane, view, { x, y }) =>
  plane.toLatLon((x - view.left) / view.scale, (view.top - y) / view.scale);

/** SVG path data in metres, with y pointing down as on screen. */
export const pathData = (plane, places, isClosed) => {
  const corners = places.map(({ lat, lon }) => {
    const { x, y } = plane.toXY(lat, lon);
    return `${Math.round(x * 100) / 100} ${Math.round(y * -100) / 100}`;
  });
  return corners.length > 1 ? `M${corners.join("L")}${isClosed ? "Z" : ""}` : "";
};
