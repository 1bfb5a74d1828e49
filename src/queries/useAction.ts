import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { reloadQueries } from './queryClient';
import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useRetryToast } from './useRetryToast';

interface ActionOptions<Result> {
  /**
   * How a repeated call is handled.
   * - `ignore-while-pending`: a double tap runs the action once.
   * - `ignore-after-success`: also for an action that creates something and then leaves its screen.
   * - `run`: every call runs, as a stepper needs.
   */
  repeatPolicy?: 'ignore-while-pending' | 'ignore-after-success' | 'run';
  failureMessage?: string;
  /** Runs after a success, unless the user has left the screen in the meantime. */
  navigate?: (result: Result) => void;
  /** Replaces the retry with the same input, for a form whose values can have changed since the failure. */
  onRetry?: () => void;
}

interface Action<Input> {
  run: (input: Input) => void;
  /** True until the database queries have been reloaded. */
  isPending: boolean;
  /** The input of the latest call, while it is pending. */
  pendingInput: Input | undefined;
}

/** Wraps what a tap does. Afterwards it reloads the database queries; a failure shows a message with a retry. */
export function useAction<Input = void, Result = void>(
  performAction: (input: Input) => Promise<Result>,
  options: ActionOptions<Result> = {},
): Action<Input> {
  const { t } = useTranslation();
  const { repeatPolicy = 'ignore-while-pending', failureMessage = t('errors.write'), navigate, onRetry } = options;
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { offerRetry, cancelRetry } = useRetryToast();
  const isLockedRef = useRef(false);
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: performAction,
    onSuccess(result) {
      // The lock ends with the write. During the reload, a call is a new action and not a double tap.
      isLockedRef.current = repeatPolicy === 'ignore-after-success';
      if (navigation.isFocused()) navigate?.(result);
    },
    onSettled: () => reloadQueries(queryClient, [DATABASE_QUERY_KEY]),
  });

  async function runAction(input: Input) {
    if (isLockedRef.current) return;
    isLockedRef.current = repeatPolicy !== 'run';
    cancelRetry();
    try {
      await mutateAsync(input);
    } catch {
      isLockedRef.current = false;
      offerRetry(failureMessage, onRetry ?? (() => void runAction(input)));
    }
  }

  return { run: (input) => void runAction(input), isPending, pendingInput: isPending ? variables : undefined };
}
