import type { Frame, Layer } from '../layer';
import type { MediaItem } from '../media';
import type { ProgramContent } from '../program';
import type { Resolution } from '../resolution';
import { createTemplateLayers, type TemplateLayers } from './templateLayers';
import { centerInFrame, getCanvasShape, splitColumns, splitRows, type CanvasShape } from './templateLayout';

export const TEMPLATE_IDS = ['blank', 'ticker', 'storefront', 'clock', 'offer', 'open'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

type SampleTextKey = 'ticker' | 'news' | 'welcome' | 'discount' | 'discountDetail' | 'open' | 'openDetail';

export type TemplateDesign = Pick<ProgramContent, 'canvasW' | 'canvasH' | 'layers'>;

interface TemplateOptions {
  resolution: Resolution;
  /** The media that the device can play. Without any, a template uses text in its place. */
  media: readonly MediaItem[];
  getText: (key: SampleTextKey) => string;
  createId: () => string;
}

type Template = (context: TemplateLayers & TemplateOptions & { frame: Frame; shape: CanvasShape }) => Layer[];

const layOutTicker: Template = ({ frame, shape, getText, createScroll, createCredits }) => [
  shape === 'portrait'
    ? createCredits(frame, getText('ticker'))
    : createScroll(centerInFrame(frame, frame.w, frame.w * (shape === 'tiny' ? 0.6 : 0.26)), getText('ticker')),
];

const layOutStorefront: Template = ({ frame, shape, media, getText, ...layers }) => {
  const item = media.find(({ kind }) => kind === 'video') ?? media[0];
  const createPicture = (pictureFrame: Frame): Layer =>
    item
      ? layers.createMedia(pictureFrame, item)
      : layers.createHeadline(pictureFrame, getText('welcome'), { font: 'lobster-two', backgroundColor: '#6d28d9' });

  if (shape === 'strip') {
    const [pictureFrame, rest] = splitColumns(frame, Math.min(frame.h * 3, frame.w / 4));
    const [tickerFrame, clockFrame] = splitColumns(rest, rest.w - frame.h);
    return [
      createPicture(pictureFrame),
      layers.createAnalogClock(clockFrame),
      layers.createScroll(tickerFrame, getText('news')),
    ];
  }
  const tickerHeight = shape === 'tiny' ? frame.h * 0.36 : Math.min(frame.h * 0.22, frame.w * 0.4);
  const [main, tickerFrame] = splitRows(frame, frame.h - tickerHeight);
  const tickerLayer = layers.createScroll(tickerFrame, getText('news'));
  if (shape === 'tiny') return [createPicture(main), tickerLayer];

  const [pictureFrame, clockFrame] =
    shape === 'portrait' ? splitRows(main, main.h - Math.min(main.w, main.h * 0.4)) : splitColumns(main, main.w * 0.66);
  return [createPicture(pictureFrame), layers.createAnalogClock(clockFrame), tickerLayer];
};

const layOutClock: Template = ({ frame, shape, getText, createAnalogClock, createDigitalClock, createHeadline }) => {
  const createMessage = (messageFrame: Frame): Layer =>
    createHeadline(messageFrame, getText('welcome'), { font: 'lobster-two', color: '#fde047' });

  if (shape === 'tiny') {
    const [clockFrame, messageFrame] = splitRows(frame, frame.h * 0.68);
    return [createAnalogClock(clockFrame), createMessage(messageFrame)];
  }
  if (shape === 'landscape') {
    const [clockFrame, messageFrame] = splitColumns(centerInFrame(frame, frame.w * 0.96, frame.h), frame.w * 0.44);
    return [createAnalogClock(clockFrame), createMessage(centerInFrame(messageFrame, messageFrame.w, frame.h / 2))];
  }
  const content = centerInFrame(frame, frame.h * 9, frame.w * 2.2);
  const [clockFrame, rest] = shape === 'strip' ? splitColumns(content, content.h) : splitRows(content, content.h / 2);
  const [messageFrame, timeFrame] = shape === 'strip' ? splitColumns(rest, rest.w * 0.68) : splitRows(rest, rest.h / 2);
  return [createAnalogClock(clockFrame), createMessage(messageFrame), createDigitalClock(timeFrame)];
};

const layOutOffer: Template = ({ frame, shape, getText, createHeadline }) => {
  const [headlineFrame, detailFrame] =
    shape === 'strip' ? splitColumns(frame, frame.w * 0.55) : splitRows(frame, frame.h * 0.7);
  return [
    createHeadline(headlineFrame, getText('discount'), { font: 'barlow-condensed', backgroundColor: '#dc2626' }),
    createHeadline(detailFrame, getText('discountDetail'), {
      font: 'lobster-two',
      color: '#7f1d1d',
      backgroundColor: '#fde047',
    }),
  ];
};

const layOutOpen: Template = ({ frame, shape, getText, createHeadline, createScroll, createBorder }) => {
  const createSign = (signFrame: Frame): Layer =>
    createHeadline(signFrame, getText('open'), { font: 'barlow-condensed', color: '#f472b6' });
  const color = '#67e8f9';

  if (shape === 'strip' || shape === 'tiny') {
    const [signFrame, tickerFrame] =
      shape === 'strip' ? splitColumns(frame, Math.min(frame.h * 4, frame.w / 2)) : splitRows(frame, frame.h * 0.62);
    return [createSign(signFrame), createScroll(tickerFrame, getText('openDetail'), { color })];
  }
  return [
    createBorder(frame, getText('openDetail'), color),
    createSign(centerInFrame(frame, frame.w * 0.62, frame.h * 0.56)),
  ];
};

const TEMPLATES: Record<TemplateId, Template> = {
  blank: () => [],
  ticker: layOutTicker,
  storefront: layOutStorefront,
  clock: layOutClock,
  offer: layOutOffer,
  open: layOutOpen,
};

/** Lays out a template for the shape of `resolution`. */
export function createTemplateDesign(templateId: TemplateId, options: TemplateOptions): TemplateDesign {
  const { width, height } = options.resolution;
  const canvas = { canvasW: width, canvasH: height };
  const frame = { x: 0, y: 0, w: width, h: height };
  const context = { ...options, ...createTemplateLayers(canvas), frame, shape: getCanvasShape(frame) };
  return {
    ...canvas,
    layers: TEMPLATES[templateId](context).map((layer, z) => ({ ...layer, id: options.createId(), z })),
  };
}
