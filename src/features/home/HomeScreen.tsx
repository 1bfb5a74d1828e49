import { useRouter } from 'expo-router';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryScreen } from '../../components/QueryScreen';
import { countRemainingSessions, type Access } from '../../domain/purchase/freeTier';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { Badge } from '../../ui/Badge';
import { HeaderBar } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

import { EmptyHome } from './EmptyHome';
import { getHomeData } from './homeData';
import { ListOverview } from './ListOverview';

export function HomeScreen() {
  const query = useDatabaseQuery(['home'], getHomeData);
  return (
    <QueryScreen query={query} canGoBack={false}>
      {(homeData) => {
        const header = <HomeHeader access={homeData.access} />;
        return homeData.lists.length === 0 ? (
          <EmptyHome header={header} />
        ) : (
          <ListOverview header={header} homeData={homeData} />
        );
      }}
    </QueryScreen>
  );
}

function HomeHeader({ access }: { access: Access }) {
  const { t } = useTranslation();
  const router = useRouter();
  const remainingCount = countRemainingSessions(access);

  return (
    <HeaderBar>
      <Text role="heading" variant="display" style={styles.title}>
        {t('home.title')}
      </Text>
      <View style={styles.status}>
        {access.isPro ? (
          <Badge label={t('common.pro')} variant="accent" />
        ) : (
          <Touchable
            accessibilityHint={t('home.upgradeHint')}
            onPress={() => router.navigate('/upgrade')}
            style={styles.counter}
          >
            <Badge
              label={t('common.sessionsLeft', { count: remainingCount })}
              variant={remainingCount > 0 ? 'primary' : 'warning'}
            />
          </Touchable>
        )}
      </View>
      <IconButton label={t('common.settings')} icon={SettingsIcon} onPress={() => router.navigate('/settings')} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: 4 },
  status: { flex: 1, alignItems: 'flex-end' },
  counter: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
