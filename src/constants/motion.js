export const SPRINGS = {
  sheet: { damping: 26, stiffness: 260, mass: 0.9, overshootClamping: true },
  gauge: { damping: 24, stiffness: 320, mass: 0.5 },
};

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
