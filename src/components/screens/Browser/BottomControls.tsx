import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastView } from 'src/components/common/ToastView';
import { Bar } from 'src/components/screens/Browser/Bar/Bar';
import { MagicButton } from 'src/components/screens/Browser/Bar/MagicButton';
import { ProgressLine } from 'src/components/screens/Browser/Bar/ProgressLine';
import { HttpBanner } from 'src/components/screens/Browser/HttpBanner';
import { SwipeHint } from 'src/components/screens/Browser/SwipeHint';
import type { SwipeDirection } from 'src/domain/gestures/gestureRules';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useSetting } from 'src/hooks/useSetting';
import { BAR } from 'src/theme/metrics';

/** The bar, or the small magic button that replaces it, with whatever floats above either. */
export function BottomControls(): ReactElement {
  const isBarHidden = useSetting('barHidden');
  const { barBottomPadding, barHeight, topInset } = useScreenLayout();
  const [pendingSwipe, setPendingSwipe] = useState<SwipeDirection | null>(null);
  const magicButton = <MagicButton isSmall={isBarHidden} onPendingSwipeChange={setPendingSwipe} />;
  return (
    <>
      <View style={[styles.overlay, { bottom: isBarHidden ? barBottomPadding : barHeight }]}>
        {pendingSwipe ? <SwipeHint direction={pendingSwipe} /> : <ToastView />}
        <HttpBanner />
        {isBarHidden && <View style={styles.smallButtonArea}>{magicButton}</View>}
      </View>
      {isBarHidden ? (
        <View style={[styles.overlay, { top: topInset }]}>
          <ProgressLine />
        </View>
      ) : (
        <Bar magicButton={magicButton} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  smallButtonArea: {
    height: BAR.buttonRowHeight,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
