import { useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reloadQueries } from '../../queries/queryClient';
import { useServices } from '../../services';

/** Reloads every query at local midnight and on each return to the foreground, and completes a pending purchase. */
export function useAutomaticRefresh(): void {
  const { clock, timer, purchaseFlows } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    function scheduleMidnightRefresh() {
      const now = clock.getCurrentTime();
      return timer.scheduleCallback(refreshQueries, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    }

    function refreshQueries() {
      cancelMidnightRefresh();
      cancelMidnightRefresh = scheduleMidnightRefresh();
      void reloadQueries(queryClient);
    }

    async function recheckPurchase() {
      // After a failure the purchase stays pending, so the next return to the foreground checks it again.
      const result = await purchaseFlows.recheckPendingPurchase().catch(() => null);
      if (result?.kind === 'purchased') await reloadQueries(queryClient);
    }

    let cancelMidnightRefresh = scheduleMidnightRefresh();
    void recheckPurchase();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      refreshQueries();
      void recheckPurchase();
    });
    return () => {
      cancelMidnightRefresh();
      subscription.remove();
    };
  }, [clock, timer, purchaseFlows, queryClient]);
}
