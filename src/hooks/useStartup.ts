import { useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/database/migrations';
import type { Services } from '@/services/types';
import { loadAppStores, type AppStores } from '@/stores/appStores';

export type Startup =
  | { status: 'loading' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; cause: 'newer' | 'unreadable'; retry: () => void };

export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    let isLoading = false;
    async function loadStores(): Promise<void> {
      if (isLoading) return;
      isLoading = true;
      try {
        setStartup({ status: 'ready', stores: await loadAppStores(services) });
      } catch (error) {
        const cause = error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
        setStartup({ status: 'failed', cause, retry: loadStores });
        isLoading = false;
      }
    }
    void loadStores();
  }, [services]);

  return startup;
}
