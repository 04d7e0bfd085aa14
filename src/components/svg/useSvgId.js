import { useId } from 'react';

/** Returns an id for a gradient, clip path or filter that is unique to the calling component. */
export function useSvgId(prefix) {
  return `${prefix}${useId().replace(/\W/g, '')}`;
}
