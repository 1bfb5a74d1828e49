import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PairRow } from '../../components/PairRow';
import type { Pair } from '../../domain/lists/pair';
import { MAX_BOX, MIN_MASTERED_BOX } from '../../domain/scheduling/leitner';
import { Icon, type IconSource } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const ACTION_WIDTH = 84;

interface SwipeablePairRowProps {
  pair: Pair;
  onListen: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

function resetSwipeable(swipeable: SwipeableMethods | null) {
  swipeable?.reset();
  // `reset` leaves Swipeable's tap gesture enabled, which on a phone cancels every press on the row.
  swipeable?.close();
}

/** A tap opens the Pair editor, which offers both swipe actions without the gesture. */
export function SwipeablePairRow({ pair, onListen, onEdit, onDelete }: SwipeablePairRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The list recycles this component for other pairs, so the state names the pair that was swiped.
  const [swipedPairId, setSwipedPairId] = useState<string | null>(null);
  const isSwiped = swipedPairId === pair.id;
  const isRecycledWhileOpen = swipedPairId !== null && !isSwiped;

  useEffect(() => {
    if (isRecycledWhileOpen) resetSwipeable(swipeableRef.current);
  }, [isRecycledWhileOpen]);

  function runSwipeAction(action: () => void) {
    resetSwipeable(swipeableRef.current);
    setSwipedPairId(null);
    action();
  }

  const renderActions = () => (
    <View style={styles.actions}>
      {isSwiped && (
        <SwipeAction
          label={t('common.edit')}
          icon={PencilLine}
          color="primary"
          onPress={() => runSwipeAction(onEdit)}
        />
      )}
      {isSwiped && (
        <SwipeAction label={t('common.delete')} icon={Trash} color="error" onPress={() => runSwipeAction(onDelete)} />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedPairId(pair.id)}
      onSwipeableClose={() => setSwipedPairId(null)}
    >
      <PairRow title={pair.a} subtitle={pair.b} onListen={onListen} onPress={() => !isSwiped && onEdit()}>
        <BoxIndicator box={pair.box} />
      </PairRow>
    </Swipeable>
  );
}

interface SwipeActionProps {
  label: string;
  icon: IconSource;
  color: 'primary' | 'error';
  onPress: () => void;
}

function SwipeAction({ label, icon, color, onPress }: SwipeActionProps) {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors[color] }]}>
      <Icon source={icon} color="onPrimary" size={20} />
      <Text variant="smallLabel" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

function BoxIndicator({ box }: { box: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const filledColor = box >= MIN_MASTERED_BOX ? colors.primary : colors.primaryMuted;
  return (
    <View accessible role="img" aria-label={t('list.box', { box, maxBox: MAX_BOX })} style={styles.boxes}>
      {Array.from({ length: MAX_BOX }, (_box, boxIndex) => (
        <View key={boxIndex} style={[styles.box, { backgroundColor: boxIndex < box ? filledColor : colors.track }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { width: 2 * ACTION_WIDTH, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  boxes: { flexDirection: 'row', gap: 3 },
  box: { width: 5, height: 16, borderRadius: 3 },
});
