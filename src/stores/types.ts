import type { WriteQueue } from '@/database/writeQueue';
import type { Services } from '@/services/types';

export interface StoreDependencies {
  services: Services;
  writeQueue: WriteQueue;
}
