import type { Translate } from '@/i18n';
import { positionText } from '@/screens/deficiency/positionText';

import type { RackPart } from './elevationGeometry';

export function partName(t: Translate, { componentType, componentPosition }: RackPart): string {
  return [t(`common.component.${componentType}`), positionText(t, componentPosition)]
    .filter(Boolean)
    .join(', ');
}
