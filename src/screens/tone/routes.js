import { ToneScreen } from './ToneScreen';

export const toneRoutes = { Tone: ToneScreen };
