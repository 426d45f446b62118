import { QueueScreen } from './QueueScreen';

export const queueRoutes = { Queue: QueueScreen };
