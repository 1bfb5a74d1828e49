import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryScreen } from '../../components/QueryScreen';
import { findList } from '../../database/lists';
import { getListPairs } from '../../database/pairQueries';
import type { List } from '../../domain/lists/list';
import type { PairDraft } from '../../domain/lists/pair';
import { encodeQrPayload } from '../../domain/share/qrPayload';
import { serializeShareFile, SHARE_FILE_MIME_TYPE } from '../../domain/share/shareFile';
import { createShareFileName } from '../../domain/share/shareFileName';
import { useAction } from '../../queries/useAction';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SPACING } from '../../ui/theme';

import { QrCard } from './QrCard';

/** Above this length the modules are so small that some cameras cannot focus on them. */
const DENSE_PAYLOAD_LENGTH = 1200;

export function ShareScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const query = useDatabaseQuery(['share', listId], async (database) => {
    const list = await findList(database, listId);
    return list && { list, pairs: await getListPairs(database, listId) };
  });
  return <QueryScreen query={query}>{(data) => <ShareOptions {...data} />}</QueryScreen>;
}

function ShareOptions({ list, pairs }: { list: List; pairs: PairDraft[] }) {
  const { t } = useTranslation();
  const { fileService } = useServices();
  const qrCode = useMemo(() => encodeQrPayload(list, pairs), [list, pairs]);
  const sharing = useAction(
    () =>
      fileService.shareFile({
        fileName: createShareFileName(list.name),
        mimeType: SHARE_FILE_MIME_TYPE,
        chunks: [serializeShareFile(list, pairs)],
      }),
    { failureMessage: t('errors.share') },
  );

  return (
    <Screen
      header={<Header title={t('share.title')} isModal />}
      footer={<Button label={t('share.file')} icon={Share} isBusy={sharing.isPending} onPress={sharing.run} />}
    >
      {qrCode.kind === 'too-long' ? (
        <EmptyState
          icon={FileUp}
          title={t('share.tooLarge.title')}
          message={t('share.tooLarge.message', { name: list.name })}
        />
      ) : (
        <View style={styles.content}>
          <QrCard payload={qrCode.payload} label={t('share.qrCode', { name: list.name })} />
          <ScreenTitle title={list.name} subtitle={t('share.message', { count: pairs.length })} isCentered />
          {qrCode.payload.length > DENSE_PAYLOAD_LENGTH && <Notice tint="blue" message={t('share.dense')} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.screen },
});
