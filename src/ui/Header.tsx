import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';
import { useGoBack } from './useGoBack';

export function HeaderBar({ children }: { children: ReactNode }) {
  return <View style={[layout.row, styles.bar]}>{children}</View>;
}

interface HeaderProps {
  title?: string;
  /** True for a screen that slides in from the bottom and so has Close instead of Back. */
  isModal?: boolean;
  /** The actions at the end of the bar. */
  children?: ReactNode;
}

export function Header({ title, isModal = false, children }: HeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <HeaderBar>
      <IconButton
        label={t(isModal ? 'common.close' : 'common.back')}
        icon={isModal ? X : ChevronLeft}
        onPress={goBack}
      />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text role="heading" variant="headline" isCentered numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={[layout.row, styles.actions]}>{children}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
