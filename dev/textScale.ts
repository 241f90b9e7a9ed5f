import { Dimensions } from 'react-native';
import { typography } from '../src/theme';

/** Imitates the phone's text size setting, which react-native-web ignores. Each variant keeps its `maxScale`. */
export function applyTextScale(textScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const variants = Object.values(typography);
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      ':is([dir], input, textarea):not([data-scaled])',
    )) {
      const { fontFamily, fontSize } = getComputedStyle(element);
      const variant = variants.find(
        ({ style }) =>
          style.fontFamily === fontFamily && `${style.fontSize}px` === fontSize,
      );
      element.dataset.scaled = '';
      if (variant) {
        const scale = Math.min(textScale, variant.maxScale);
        element.style.fontSize = `${Number(variant.style.fontSize) * scale}px`;
        element.style.lineHeight = `${Number(variant.style.lineHeight) * scale}px`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
