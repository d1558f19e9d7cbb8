import { stylesFor } from './stylesFor';
import { colors } from './tokens';

export const fills = stylesFor(colors, backgroundColor => ({ backgroundColor }));
