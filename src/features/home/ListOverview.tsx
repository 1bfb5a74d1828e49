import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSessionStart } from '../../components/sessionStart/useSessionStart';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { ImmersiveContext, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

import { DueCard } from './DueCard';
import type { HomeData } from './homeData';
import { ListCard } from './ListCard';
import { useHomeActions } from './useHomeActions';

const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

export function ListOverview({ header, homeData }: { header: ReactNode; homeData: HomeData }) {
  const { t } = useTranslation();
  const { startSession, isStarting, failureSheet } = useSessionStart('navigate');

  const listHeader = (
    <View style={styles.listHeader}>
      <ImmersiveContext value>
        <DueCard homeData={homeData} isStarting={isStarting} onStart={startSession} />
      </ImmersiveContext>
      <ActionTiles />
      <SectionHeading title={t('home.yourLists')} />
    </View>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={homeData.lists}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ListCard list={item} />}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {failureSheet}
    </Screen>
  );
}

function ActionTiles() {
  const cardStyle = useCardStyle();
  const actions = Object.values(useHomeActions());
  const isSmallScreen = useIsSmallScreen();
  const hasLargeText = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View style={[layout.columns, styles.tiles]}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[cardStyle, styles.tile, hasLargeText && styles.halfWidthTile]}>
          <Icon source={icon} color="primary" size={24} />
          <Text
            variant="smallLabel"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={isSmallScreen && styles.smallScreenLabel}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  listHeader: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  tiles: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  halfWidthTile: { flexBasis: '40%' },
  smallScreenLabel: { fontSize: 11 },
});
