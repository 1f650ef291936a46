import type { Translate } from '@/i18n';
import { parsePosition } from '@shared/rules/position';
import type { Deficiency } from '@shared/schema/deficiency';

/** "Level 2, left, front". Empty when the position names nothing. */
export function positionText(t: Translate, componentPosition: string): string {
  const position = parsePosition(componentPosition);
  if (!position) return componentPosition;
  const { level, side, face, pallet } = position;
  const text = [
    level && t('deficiency.position.level', { level }),
    side && t(`deficiency.position.${side}`),
    face && t(`deficiency.position.${face}`),
    pallet && t('deficiency.position.pallet', { pallet }),
  ]
    .filter(Boolean)
    .join(', ');
  return text.slice(0, 1) + text.slice(1).toLowerCase();
}

/** "Beam · Level 2, front". */
export function partText(
  t: Translate,
  { componentType, componentPosition }: Pick<Deficiency, 'componentType' | 'componentPosition'>,
): string {
  return [t(`common.component.${componentType}`), positionText(t, componentPosition)]
    .filter(Boolean)
    .join(' · ');
}
