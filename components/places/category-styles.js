import { FILL_COLORS } from '@kapualj/domain/design-tokens';

const createStyle = (icon, tone, hue) => ({ icon, tone, gradient: hue, color: FILL_COLORS[hue] });

/** `color` fills a map pin, `tone` tints an icon tile and `gradient` draws a cover. */
export const PLACE_CATEGORY_STYLES = {
  sight: createStyle('camera', 'purple', 'purple'),
  food: createStyle('restaurant', 'warning', 'orange'),
  shop: createStyle('bag-handle', 'success', 'green'),
  institution: createStyle('business', 'accent', 'blue'),
};
