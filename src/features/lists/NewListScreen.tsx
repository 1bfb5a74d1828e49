import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { insertList } from '../../database/lists';
import { findLanguageCode } from '../../domain/languages/languageTags';
import { useServices } from '../../services';

import { ListForm } from './ListForm';

export function NewListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { database, clock, deviceLocale } = useServices();
  return (
    <ListForm
      title={t('listForm.newTitle')}
      submitLabel={t('listForm.create')}
      initialDraft={{ name: '', langA: null, langB: findLanguageCode(deviceLocale), direction: 'AB' }}
      shouldFocusName
      saveDraft={(draft) => insertList(database, { draft }, clock.getCurrentTime())}
      onSaved={(listId) => router.replace(`/lists/${listId}`)}
    />
  );
}
