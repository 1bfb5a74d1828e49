import { updateSettings } from '../database/settings';
import type { Settings } from '../domain/settings/settings';
import { useServices } from '../services';

import { useAction } from './useAction';

/** `settings` includes a change from the moment it is made, so that the next tap does not act on the old value. */
export function useEditableSettings(storedSettings: Settings) {
  const { database } = useServices();
  const saving = useAction((changes: Partial<Settings>) => updateSettings(database, changes), { repeatPolicy: 'run' });
  const settings: Settings = { ...storedSettings, ...saving.pendingInput };
  return { settings, changeSettings: saving.run };
}
