import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useAppRuntime';
import { durations } from '../../../theme';
import { DEAL_INTERVAL_MS } from '../board/DealtSlot';

/** Returns how many cards lie face up. When `shouldAnimate` is set on mount, it waits for the deal and then counts up, with a haptic for each card. */
export function useCardReveal(
  cardCount: number,
  shouldAnimate: boolean,
): number {
  const { haptics } = useServices();
  const [revealedCount, setRevealedCount] = useState(
    shouldAnimate ? 0 : cardCount,
  );

  useEffect(() => {
    if (!shouldAnimate) {
      return;
    }
    const dealDurationMs = cardCount * DEAL_INTERVAL_MS + durations.slow;
    const timers = Array.from({ length: cardCount }, (_, index) =>
      setTimeout(
        () => {
          haptics.trigger('light');
          setRevealedCount(index + 1);
        },
        dealDurationMs + index * durations.fast,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [cardCount, shouldAnimate, haptics]);

  return revealedCount;
}
