import { extendTailwindMerge } from 'tailwind-merge';

import { radii, typeScale } from '@/theme/tokens';

/** Joins class names, skipping falsy ones. Of two conflicting utilities the later one wins. */
export const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] },
  },
});
