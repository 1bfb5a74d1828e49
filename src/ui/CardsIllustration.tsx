import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { BRAND_COLORS, ImmersiveContext, useColors } from './theme';
import { useIsSmallScreen } from './useIsSmallScreen';

const WIDTH = 250;
const HEIGHT = 216;
const SMALL_SCREEN_SCALE = 0.5;

interface CardsIllustrationProps {
  /** Drawn on the green card, in the immersive palette. */
  front: ReactNode;
  /** Drawn on the lime card. */
  back: ReactNode;
  scale?: number;
}

/** Two tilted flashcards. */
export function CardsIllustration({ front, back, scale = 1 }: CardsIllustrationProps) {
  const actualScale = useIsSmallScreen() ? SMALL_SCREEN_SCALE : scale;
  return (
    <View aria-hidden style={[layout.centered, { height: HEIGHT * actualScale }]}>
      <View style={{ width: WIDTH, height: HEIGHT, transform: [{ scale: actualScale }] }}>
        <View style={[layout.centered, styles.card, styles.backCard]}>{back}</View>
        <ImmersiveContext value>
          <FrontCard>{front}</FrontCard>
        </ImmersiveContext>
      </View>
    </View>
  );
}

function FrontCard({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View style={[layout.centered, styles.card, styles.frontCard, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', width: 176, height: 120, borderRadius: 22 },
  backCard: {
    top: 12,
    right: 4,
    paddingBottom: 36,
    backgroundColor: BRAND_COLORS.lime,
    transform: [{ rotate: '9deg' }],
  },
  frontCard: { bottom: 12, left: 6, boxShadow: '0 10px 24px rgba(8, 46, 41, 0.22)', transform: [{ rotate: '-6deg' }] },
});
