import type { ReactNode } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

declare global {
  /** Set by Playwright before the page loads, to stand in for a phone's text size setting. */
  var dotcastFontScale: number | undefined;
}

/** The shape of react-native-web's components, which come from `forwardRef`. */
interface WebTextComponent {
  render: (props: Omit<TextProps, 'style'> & { style?: unknown }, ref: unknown) => ReactNode;
}

/** Chromium applies `text-size-adjust` to font size and line height, but only while it emulates a mobile device. */
function scaleText(component: WebTextComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    return render({ ...props, style: [props.style, { WebkitTextSizeAdjust: `${scale * 100}%` }] }, ref);
  };
}

// react-native-web reports a font scale of 1 and ignores the props that limit it.
const fontScale = globalThis.dotcastFontScale ?? 1;
if (fontScale !== 1) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  for (const component of [Text, TextInput]) scaleText(component as unknown as WebTextComponent, fontScale);
}
