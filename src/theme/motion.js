import { Easing } from 'react-native-reanimated';

// Reanimated applies the final value at once when the system reduces motion.
const easing = Easing.bezier(0.2, 0.7, 0.2, 1);

export const timings = {
  press: { duration: 120, easing },
  sheetOpen: { duration: 340, easing },
  sheetClose: { duration: 200, easing },
  crossfade: { duration: 400, easing },
  pulse: { duration: 900 },
};

export const releaseSpring = { stiffness: 300, damping: 26, mass: 1 };
