import { useLocalSearchParams, useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../components/NotFoundScreen';
import { PairRow } from '../../components/PairRow';
import { QueryScreen } from '../../components/QueryScreen';
import { getAllLists, insertList } from '../../database/lists';
import { createPackListDraft, findPack, loadPackPairs, type PackSummary } from '../../domain/library/packs';
import type { List } from '../../domain/lists/list';
import { useFormatters } from '../../i18n/useFormatters';
import { useAction } from '../../queries/useAction';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useSpeech } from '../../queries/useSpeech';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { RowList } from '../../ui/RowList';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

import { APPEARANCE_BY_TOPIC } from './topicAppearance';

export function PackScreen() {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const query = useDatabaseQuery(['lists'], getAllLists);
  const pack = findPack(packId);
  if (!pack) return <NotFoundScreen />;
  return (
    <QueryScreen query={query}>
      {(lists) => <PackPreview pack={pack} addedList={lists.find(({ sourcePackId }) => sourcePackId === packId)} />}
    </QueryScreen>
  );
}

function PackPreview({ pack, addedList }: { pack: PackSummary; addedList: List | undefined }) {
  const { t } = useTranslation();
  const { formatLanguagePair } = useFormatters();
  const router = useRouter();
  const { database, clock } = useServices();
  const { speakPair } = useSpeech();
  const title = t(`topics.${pack.topicId}`);
  const details = [
    formatLanguagePair(pack),
    pack.level ?? t('library.anyLevel'),
    t('common.pairs', { count: pack.pairCount }),
  ];
  const pairs = loadPackPairs(pack);
  const newList = { draft: createPackListDraft(pack, title), pairs, sourcePackId: pack.id };

  function openModePicker(listId: string) {
    router.dismissTo('/');
    router.push(`/lists/${listId}`);
    router.push(`/lists/${listId}/practice`);
  }

  const addition = useAction(() => insertList(database, newList, clock.getCurrentTime()), {
    repeatPolicy: 'ignore-after-success',
    navigate: openModePicker,
  });

  const footer = addedList ? (
    <>
      <Button label={t('library.openList')} onPress={() => router.navigate(`/lists/${addedList.id}`)} />
      <Button label={t('library.addAgain')} variant="text" onPress={addition.run} />
    </>
  ) : (
    <Button label={t('library.add')} icon={Plus} isBusy={addition.isPending} onPress={addition.run} />
  );

  return (
    <Screen header={<Header />} footer={footer} isScrollable={false}>
      <RowList
        items={pairs}
        getKey={({ a }) => a}
        renderRow={(pair) => <PairRow title={pair.a} subtitle={pair.b} onListen={() => speakPair(pair, pack)} />}
        header={
          <>
            <IconTile size={56} {...APPEARANCE_BY_TOPIC[pack.topicId]} />
            <ScreenTitle title={title} subtitle={details.join(' · ')} />
            {addedList && <Notice tint="primary" icon={Check} message={t('library.alreadyAdded')} />}
          </>
        }
      />
    </Screen>
  );
}
