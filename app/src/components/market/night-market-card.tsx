import { COLORS, type Offer } from '@vitrine/core';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { describeRevealedCard, RevealedFace } from '@/components/market/revealed-face';
import { describeSealedCard, SealedFace } from '@/components/market/sealed-face';
import { useOfferLink } from '@/components/skin/use-offer-link';
import { Touchable } from '@/components/ui/touchable';
import { MOTION } from '@/constants/theme';

// With reduced motion the animation still runs, as a fade.
const FLIP_TIMING = { ...MOTION, duration: 400, reduceMotion: ReduceMotion.Never };
const GLOW_STYLE = { borderRadius: 16, boxShadow: `0 0 26px ${COLORS.gold}73` };

/** `halfTurns` is 0 for the face in front, and 1 or -1 for the face behind. */
function getFaceStyle(halfTurns: number, isMotionReduced: boolean) {
  'worklet';
  if (isMotionReduced) return { opacity: 1 - Math.abs(halfTurns) };
  return {
    opacity: Math.abs(halfTurns) < 0.5 ? 1 : 0,
    transform: [{ perspective: 700 }, { rotateY: `${halfTurns * 180}deg` }],
  };
}

export function NightMarketCard({ offer, onReveal }: { offer: Offer; onReveal(): void }) {
  const { isWished, openDetail } = useOfferLink(offer);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(offer.revealed ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(offer.revealed ? 1 : 0, FLIP_TIMING));
  }, [progress, offer.revealed]);

  const sealedStyle = useAnimatedStyle(() => getFaceStyle(progress.get(), isMotionReduced));
  const revealedStyle = useAnimatedStyle(() => getFaceStyle(progress.get() - 1, isMotionReduced));
  const glowStyle = useAnimatedStyle(() => ({ opacity: progress.get() ** 4 }));

  function revealCard() {
    onReveal();
    void (isWished
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync());
  }

  return (
    <Touchable
      aria-label={
        offer.revealed ? describeRevealedCard(offer, isWished) : describeSealedCard(offer.tier)
      }
      disabled={offer.revealed && !openDetail}
      onPress={offer.revealed && openDetail ? openDetail : revealCard}
      className="mx-0.5 min-h-[176px] grow"
    >
      {offer.revealed && isWished && (
        <Animated.View
          testID="wishlist-glow"
          style={[StyleSheet.absoluteFill, GLOW_STYLE, glowStyle]}
        />
      )}
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, sealedStyle]}>
        <SealedFace tier={offer.tier} />
      </Animated.View>
      {offer.revealed && (
        <Animated.View testID="revealed-face" style={[{ flexGrow: 1 }, revealedStyle]}>
          <RevealedFace offer={offer} isWished={isWished} />
        </Animated.View>
      )}
    </Touchable>
  );
}
