import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../ui/Toast';

import { DATABASE_QUERY_KEY } from './useDatabaseQuery';

interface ActionOptions {
  /**
   * How a repeated call is handled.
   * - `ignore-while-pending`: a double tap runs the action once.
   * - `ignore-after-success`: also for an action that creates something and then leaves its screen.
   * - `run`: every call runs, as a stepper needs.
   */
  repeatPolicy?: 'ignore-while-pending' | 'ignore-after-success' | 'run';
  failureMessage?: string;
}

interface Action<Input> {
  run: (input: Input) => void;
  isPending: boolean;
}

/** Wraps what a tap does. Afterwards it reloads the database queries; a failure shows a message with a retry. */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  options: ActionOptions = {},
): Action<Input> {
  const { t } = useTranslation();
  const { repeatPolicy = 'ignore-while-pending', failureMessage = t('errors.write') } = options;
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isLockedRef = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: performAction,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
  });

  async function runAction(input: Input) {
    if (isLockedRef.current) return;
    isLockedRef.current = repeatPolicy !== 'run';
    try {
      await mutateAsync(input);
      isLockedRef.current = repeatPolicy === 'ignore-after-success';
    } catch {
      isLockedRef.current = false;
      showToast({
        message: failureMessage,
        action: { label: t('common.retry'), onPress: () => void runAction(input) },
      });
    }
  }

  return { run: (input) => void runAction(input), isPending };
}
