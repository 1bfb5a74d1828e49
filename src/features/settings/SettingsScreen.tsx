import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { PurchaseReferenceRow } from '../../components/PurchaseReferenceRow';
import { QueryScreen } from '../../components/QueryScreen';
import { getAllLists } from '../../database/lists';
import { getSettings } from '../../database/settings';
import type { Entitlement } from '../../domain/purchase/purchaseStore';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SectionHeading } from '../../ui/SectionHeading';

import { DataSection } from './DataSection';
import { ReminderSection } from './ReminderSection';
import { SpeechSection } from './SpeechSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { purchaseStore } = useServices();
  const query = useDatabaseQuery(['settingsScreen'], async (database) => ({
    settings: await getSettings(database),
    lists: await getAllLists(database),
    entitlement: await purchaseStore.getEntitlement(),
  }));

  return (
    <QueryScreen query={query}>
      {({ settings, lists, entitlement }) => (
        <Screen header={<Header />}>
          <ScreenTitle title={t('common.settings')} />
          <SpeechSection storedSettings={settings} />
          <VoiceSection voiceByLang={settings.voiceByLang} lists={lists} />
          <ReminderSection reminderTime={settings.reminderTime} />
          <DataSection />
          <AppSection entitlement={entitlement} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function AppSection({ entitlement: { pro, receiptId } }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeading title={t('common.appName')} />
      <RowGroup>
        <Row
          title={t(pro ? 'settings.proOwned' : 'settings.getPro')}
          subtitle={t('settings.proBenefits')}
          leading={<IconTile icon={Sparkles} size={40} />}
          onPress={() => router.navigate('/upgrade')}
        />
        {pro && receiptId !== null && <PurchaseReferenceRow reference={receiptId} />}
        <Row
          title={t('about.title')}
          leading={<IconTile icon={Info} size={40} />}
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </>
  );
}
