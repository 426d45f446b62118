import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { isNumericTag } from '../../../serverTools/tagForm';

// The last row of fields with both of its error messages.
const LAST_ROW_HEIGHT = 130;

/**
 * Brings the result of Save into view: `revealResult(invalidTagName)` focuses
 * that field above its message, or without one returns to the top.
 */
export function useFormScroll() {
  const scrollRef = useRef(null);
  const inputsRef = useRef({});
  const fieldsBottomRef = useRef(0);
  const [target, setTarget] = useState(null);

  // An effect, since the message must be laid out before the view can reach it.
  useEffect(() => {
    if (target === null) {
      return;
    }
    const { tagName } = target;
    if (tagName) {
      inputsRef.current[tagName]?.focus();
    } else {
      Keyboard.dismiss();
    }
    const isInLastRow = isNumericTag(tagName);
    scrollRef.current?.scrollTo({
      y: isInLastRow ? fieldsBottomRef.current - LAST_ROW_HEIGHT : 0,
      animated: false,
    });
  }, [target]);

  function onFieldsLayout({ nativeEvent: { layout } }) {
    fieldsBottomRef.current = layout.y + layout.height;
  }

  return {
    scrollRef,
    inputsRef,
    onFieldsLayout,
    revealResult: tagName => setTarget({ tagName }),
  };
}
