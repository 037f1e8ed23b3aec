import { useEffect, useEffectEvent, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createBaseRenderer } from './rendering/base-renderer';

// The UI thread is the only reader of the old picture, so only it can tell that freeing is safe.
function replaceBase(base, newBase) {
  'worklet';
  const oldBase = base.get();
  base.set(newBase);
  oldBase?.picture.dispose();
}

/** A shared value with the base map and `lines`, rendered for what `viewportStore` holds. */
export function useBasePicture({ viewportStore, paintRegion, lines, onComplete }) {
  const base = useSharedValue(null);
  const rendererRef = useRef(null);
  const handleComplete = useEffectEvent(onComplete);

  useEffect(() => {
    const renderer = createBaseRenderer({
      paintRegion,
      pixelRatio: PixelRatio.get(),
      onPicture: (newBase) => scheduleOnUI(replaceBase, base, newBase),
      onComplete: () => handleComplete(),
    });
    rendererRef.current = renderer;
    const updateViewport = () => renderer.setViewport(viewportStore.getState());
    const unsubscribe = viewportStore.subscribe(updateViewport);
    updateViewport();
    return () => {
      unsubscribe();
      renderer.dispose();
      scheduleOnUI(replaceBase, base, null);
    };
  }, [viewportStore, paintRegion, base]);

  useEffect(() => rendererRef.current.setLines(lines), [lines, paintRegion]);

  return base;
}
