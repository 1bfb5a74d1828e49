import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

import type { SessionViewProps } from './sessionView';

/** "I was right" stays available during the next item. Its space is reserved, so that nothing moves when it appears. */
export function RegradeButton({ session, snapshot, item }: SessionViewProps) {
  const { t } = useTranslation();
  const { regradableAttempt } = snapshot;
  const isCurrentItem = regradableAttempt?.item === item;
  return (
    <View style={styles.container}>
      {regradableAttempt && (
        <Button
          label={t(isCurrentItem ? 'session.regrade' : 'session.regradePrevious')}
          icon={Undo2}
          variant="text"
          isCompact={!isCurrentItem}
          onPress={session.engine.regradeLastAttempt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
});
