import tokens from './tokens.json';

export const LOGO_GROUND_COLOR = tokens.logoGroundColor;
const UNLIT_COLOR = '#1e2d4d';
const GRID_SIZE = 5;
/** Lit dots per row: a play triangle. */
const ROW_LENGTHS = [1, 3, 5, 3, 1];

/** The dots of the logo in a 100 × 100 box. The app icons are generated from the same list. */
export const LOGO_DOTS = ROW_LENGTHS.flatMap((rowLength, row) =>
  Array.from({ length: GRID_SIZE }, (_, column) => {
    const isLit = column < rowLength;
    const litColor = column === GRID_SIZE - 1 ? tokens.colors.warning : tokens.colors.link;
    return { cx: 22 + column * 14, cy: 22 + row * 14, r: 5.6, isLit, fill: isLit ? litColor : UNLIT_COLOR };
  }),
);
