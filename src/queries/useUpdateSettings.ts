import { updateSettings } from '../database/settings';
import type { Settings } from '../domain/settings/settings';
import { useServices } from '../services';

import { useAction } from './useAction';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useServices();
  return useAction((changes: Partial<Settings>) => updateSettings(database, changes), { repeatPolicy: 'run' }).run;
}
