import { Dimensions } from 'react-native';
import { getComponentProps } from './getComponentProps';

// react-native-web gives `dir` to each outermost Text and to each TextInput.
const TEXT_SELECTOR = '[dir="auto"]';

function scaleText(element, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier } =
    getComponentProps(element);
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  // app.html applies the scaled values while this attribute is present.
  element.removeAttribute('data-scaled-text');
  const { fontSize, lineHeight } = window.getComputedStyle(element);
  const multiply = length => length.replace(/[\d.]+/, value => value * scale);
  element.style.setProperty('--font-size', multiply(fontSize));
  element.style.setProperty('--line-height', multiply(lineHeight));
  element.setAttribute('data-scaled-text', '');
}

function findChangedTexts({ target, addedNodes }) {
  const targetElement = target.closest ? target : target.parentElement;
  const addedTexts = [...addedNodes]
    .filter(node => node.matches)
    .flatMap(node => [node, ...node.querySelectorAll(TEXT_SELECTOR)]);
  return [targetElement, ...addedTexts].filter(element =>
    element?.matches(TEXT_SELECTOR),
  );
}

/**
 * Scales the text under `rootElement` as a phone's text size setting does, and
 * reports `fontScale` through Dimensions. Call it before the app renders.
 */
export function simulateFontScale(rootElement, fontScale) {
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const observer = new window.MutationObserver(mutations => {
    for (const element of new Set(mutations.flatMap(findChangedTexts))) {
      scaleText(element, fontScale);
    }
  });
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
