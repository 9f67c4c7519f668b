import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** `dataSet` is how react-native-web takes `data-*` attributes. */
type WebTextProps = TextProps & { dataSet?: Record<string, unknown> };

/**
 * Makes the browser preview follow a phone's text size setting, which react-native-web ignores. Text that would shrink
 * to fit on a phone gets a `data-minimum-font-scale` attribute.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  // Both are `forwardRef` objects in react-native-web, which has no other hook for the props of every text.
  for (const component of [Text, TextInput]) {
    const render: ForwardRefRenderFunction<unknown, WebTextProps> = Reflect.get(component, 'render');
    const renderScaled: typeof render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
    Reflect.set(component, 'render', renderScaled);
  }
}

function scaleTextProps(props: WebTextProps, fontScale: number): WebTextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit, minimumFontScale = 0 } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};

  return {
    ...props,
    dataSet: adjustsFontSizeToFit ? { minimumFontScale } : undefined,
    style: [props.style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}
