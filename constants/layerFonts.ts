import openFontLicense from '@/assets/licenses/openFontLicense.json';
import type { LayerFont } from '@/domain/layer';
import type { fontAssets } from './fontAssets';

interface LayerFontInfo {
  displayName: string;
  regularFamily: keyof typeof fontAssets;
  italicFamily: keyof typeof fontAssets;
  /** How far the middle of a capital letter is below the middle of the line: (ascent - descent - capHeight) / 2. */
  capitalOffsetEm: number;
  copyright: string;
  license: { name: string; text: string };
}

export const layerFonts: Record<LayerFont, LayerFontInfo> = {
  inter: {
    displayName: 'Inter',
    regularFamily: 'Inter_700Bold',
    italicFamily: 'Inter_700Bold_Italic',
    capitalOffsetEm: 0,
    copyright: 'Copyright 2020 The Inter Project Authors (https://github.com/rsms/inter)',
    license: openFontLicense,
  },
  'barlow-condensed': {
    displayName: 'Barlow Condensed',
    regularFamily: 'BarlowCondensed_600SemiBold',
    italicFamily: 'BarlowCondensed_600SemiBold_Italic',
    capitalOffsetEm: 0.05,
    copyright: 'Copyright 2017 The Barlow Project Authors (https://github.com/jpt/barlow)',
    license: openFontLicense,
  },
  'playfair-display': {
    displayName: 'Playfair Display',
    regularFamily: 'PlayfairDisplay_700Bold',
    italicFamily: 'PlayfairDisplay_700Bold_Italic',
    capitalOffsetEm: 0.06,
    copyright:
      'Copyright 2017 The Playfair Display Project Authors (https://github.com/clauseggers/Playfair-Display), with Reserved Font Name "Playfair Display"',
    license: openFontLicense,
  },
  'lobster-two': {
    displayName: 'Lobster Two',
    regularFamily: 'LobsterTwo_700Bold',
    italicFamily: 'LobsterTwo_700Bold_Italic',
    capitalOffsetEm: 0,
    copyright:
      'Copyright (c) 2011, Pablo Impallari (www.impallari.com|impallari@gmail.com), Copyright (c) 2011, Igino Marini. (www.ikern.com|mail@iginomarini.com), with Reserved Font Names "Lobster" and "Lobster Two".',
    license: openFontLicense,
  },
  'space-mono': {
    displayName: 'Space Mono',
    regularFamily: 'SpaceMono_700Bold',
    italicFamily: 'SpaceMono_700Bold_Italic',
    capitalOffsetEm: 0.03,
    copyright: 'Copyright 2016 The Space Mono Project Authors (https://github.com/googlefonts/spacemono)',
    license: openFontLicense,
  },
};
