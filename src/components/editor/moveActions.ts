import type { TFunction } from 'i18next';
import type { MenuAction } from '../ui/ActionMenu';

/** Returns the menu equivalents of dragging the element at `index` within a list of `count`. */
export function createMoveActions(
  t: TFunction,
  index: number,
  count: number,
  moveTo: (index: number) => void,
): MenuAction[] {
  return [
    {
      label: t('editor.moveUp'),
      icon: 'arrow-up-outline',
      isDisabled: index === 0,
      onSelect: () => moveTo(index - 1),
    },
    {
      label: t('editor.moveDown'),
      icon: 'arrow-down-outline',
      isDisabled: index === count - 1,
      onSelect: () => moveTo(index + 1),
    },
  ];
}
