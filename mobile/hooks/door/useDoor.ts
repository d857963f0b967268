import type { ScanResult, Verdict } from '@nightlife/contract';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { api, ApiError, newIdempotencyKey } from '@/services/api';
import { queryClient } from '@/services/cache';
import { haptic, type Haptic } from '@/services/device/haptics';
import { trackShowings } from '@/utils/showings';
import { scansKey } from './useScans';

export type DoorState =
  | { step: 'ready' | 'checking' }
  | { step: 'answered'; verdict: Verdict }
  | { step: 'unanswered'; code: string; error: unknown };

/** Green clears itself, so that it cannot pass for the next guest's. Amber and red wait. */
export const GREEN_MS = 4000;

const haptics: Record<ScanResult, Haptic> = {
  admitted: 'success',
  already_used: 'warning',
  invalid: 'error',
  wrong_event: 'error',
};

/** Outside React, because the camera calls back faster than a screen redraws. */
function createDoor(eventId: string) {
  let state: DoorState = { step: 'ready' };
  const listeners = new Set<() => void>();
  const isNewShowing = trackShowings();
  /** The server may have admitted these. Their key gets its first answer back, not amber. */
  const unansweredKeys = new Map<string, string>();

  function show(next: DoorState) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  async function check(code: string) {
    const idempotencyKey = unansweredKeys.get(code) ?? newIdempotencyKey();
    unansweredKeys.set(code, idempotencyKey);
    show({ step: 'checking' });
    try {
      if (!onlineManager.isOnline()) throw new ApiError('network');
      const verdict = await api.scanTicket({ body: { code, eventId }, idempotencyKey });
      unansweredKeys.delete(code);
      show({ step: 'answered', verdict });
      haptic(haptics[verdict.result]);
      void queryClient.invalidateQueries({ queryKey: scansKey(eventId) });
    } catch (error) {
      show({ step: 'unanswered', code, error });
      haptic('error');
    }
  }

  return {
    read: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    see(code: string) {
      if (isNewShowing(code, performance.now(), state.step !== 'ready')) void check(code);
    },
    retry() {
      if (state.step === 'unanswered') void check(state.code);
    },
    clear() {
      if (state.step !== 'checking') show({ step: 'ready' });
    },
  };
}

export function useDoor(eventId: string) {
  const [{ subscribe, read, see, retry, clear }] = useState(() => createDoor(eventId));
  const state = useSyncExternalStore(subscribe, read);

  useEffect(() => {
    if (state.step !== 'answered' || state.verdict.result !== 'admitted') return;
    const timer = setTimeout(clear, GREEN_MS);
    return () => clearTimeout(timer);
  }, [state, clear]);

  return { state, see, retry, clear };
}
