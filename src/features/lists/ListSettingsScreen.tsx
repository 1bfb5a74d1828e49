import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { findList, updateList } from '../../database/lists';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { useGoBack } from '../../ui/useGoBack';

import { ListForm } from './ListForm';

export function ListSettingsScreen() {
  const { t } = useTranslation();
  const { listId, focus } = useLocalSearchParams<{ listId: string; focus?: 'name' }>();
  const { database, clock } = useServices();
  const goBack = useGoBack();
  const query = useDatabaseQuery(['list', listId], () => findList(database, listId));

  return (
    <QueryScreen query={query}>
      {(list) => (
        <ListForm
          title={t('listForm.editTitle')}
          submitLabel={t('common.save')}
          initialDraft={list}
          shouldFocusName={focus === 'name'}
          saveDraft={(draft) => updateList(database, listId, draft, clock.getCurrentTime())}
          onSaved={goBack}
        />
      )}
    </QueryScreen>
  );
}
