import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { ListSummary } from '../../domain/lists/listSummary';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

import { ListMenu } from './ListMenu';
import { ListTitle } from './ListTitle';

export function EmptyList({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      header={
        <Header>
          <ListMenu list={list} />
        </Header>
      }
      footer={
        <>
          <Button
            label={t('list.addPair')}
            icon={Plus}
            onPress={() => router.navigate(`/lists/${list.id}/pairs/new`)}
          />
          <Button
            label={t('list.importPairs')}
            icon={FileDown}
            variant="text"
            onPress={() => router.navigate(`/import?listId=${list.id}`)}
          />
        </>
      }
    >
      <ListTitle list={list} />
      <EmptyState icon={PencilLine} title={t('list.empty.title')} message={t('list.empty.message')} />
    </Screen>
  );
}
