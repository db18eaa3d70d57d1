import { normalizeSearchText } from './searchText';

export const TINTS = {
  black: '#2E2B2A',
  blue: '#35608F',
  brass: '#D4A843',
  brown: '#7A4A2B',
  butterscotch: '#DDA94F',
  cherry: '#8E2229',
  gold: '#C9A04A',
  gray: '#74767A',
  green: '#3A9259',
  lightBlue: '#8DB9D3',
  natural: '#E0BC7E',
  orange: '#E07B2A',
  pink: '#E2A3A3',
  purple: '#6E4A91',
  red: '#B5342E',
  silver: '#B4B6BA',
  sunburst: '#C9822F',
  surfGreen: '#86BFA8',
  teal: '#2F8A8C',
  tweed: '#C8A25F',
  varnish: '#A85A26',
  white: '#EDE6D6',
  yellow: '#E3C14B',
};

/** The first match wins, so a specific finish precedes the plain color in its name. */
const FINISH_PATTERNS: [RegExp, string][] = [
  [/\b(surf|sea ?foam|mint)\b/, TINTS.surfGreen],
  [/\b(sonic|daphne|sky|ice|light|baby) blue\b/, TINTS.lightBlue],
  [/\b(sun|honey|tobacco|tea|lemon)?burst\b|\b(amber|honey)\b/, TINTS.sunburst],
  [/\b(butterscotch|blonde?)\b/, TINTS.butterscotch],
  [/\b(cherry|wine|burgundy|oxblood)/, TINTS.cherry],
  [/\b(red|fiesta|crimson|fireglo)\b/, TINTS.red],
  [/\b(teal|turquoise|aqua)/, TINTS.teal],
  [/\b(blue|navy|pelham)/, TINTS.blue],
  [/\b(green|olive|emerald)/, TINTS.green],
  [/\b(black|ebony|jetglo)/, TINTS.black],
  [/\b(white|cream|ivory)/, TINTS.white],
  [/\b(silver|chrome|nickel|steel)/, TINTS.silver],
  [/\b(gr[ae]y|charcoal|graphite)/, TINTS.gray],
  [/\bgold/, TINTS.gold],
  [/\b(orange|copper)/, TINTS.orange],
  [/\byellow/, TINTS.yellow],
  [/\b(pink|coral)/, TINTS.pink],
  [/\b(purple|violet)/, TINTS.purple],
  [/\btweed/, TINTS.tweed],
  [/\b(brown|walnut|mahogany|koa|rosewood|mocha|tobacco)/, TINTS.brown],
  [/\b(natural|maple|spruce)/, TINTS.natural],
  [/\b(brass|bronze)/, TINTS.brass],
];

/** Returns null when `color` names no known finish. */
export const findFinishTint = (color: string): string | null => {
  const text = normalizeSearchText(color);
  return FINISH_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
};
