import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import type { ImportSource } from '../../domain/import/importSource';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ImmersiveContext } from '../../ui/theme';

import { ImportPreviewScreen } from './ImportPreviewScreen';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const { t } = useTranslation();
  const { cameraPermission, openSystemSettings } = useServices();
  const [source, setSource] = useState<ImportSource | null>(null);
  const permissionQuery = useQuery({ queryKey: ['cameraPermission'], queryFn: () => cameraPermission.getStatus() });
  const permissionRequest = useAction(
    async () => {
      await cameraPermission.request();
      await permissionQuery.refetch();
    },
    { failureMessage: t('errors.unexpected.title') },
  );

  if (source) {
    return (
      <ImportPreviewScreen
        source={source}
        sourceName={source.table.listName || t('import.defaultName')}
        onCancel={() => setSource(null)}
      />
    );
  }

  return (
    <QueryScreen query={permissionQuery}>
      {(status) =>
        status === 'granted' ? (
          <ImmersiveContext value>
            <Viewfinder onSource={setSource} />
          </ImmersiveContext>
        ) : (
          <Screen
            header={<Header title={t('home.scan')} isModal />}
            footer={
              <Button
                label={t(status === 'denied' ? 'common.openPhoneSettings' : 'common.continue')}
                onPress={status === 'denied' ? openSystemSettings : permissionRequest.run}
              />
            }
          >
            <EmptyState
              icon={status === 'denied' ? CameraOff : Camera}
              title={t(`scan.${status}.title`)}
              message={t(`scan.${status}.message`)}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
