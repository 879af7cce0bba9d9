import { StyleSheet } from 'react-native';
import { useModalDismissal } from '@/hooks/ui/useModalDismissal';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  /** Called before the selected action's `onSelect`. */
  onClose: () => void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps) {
  const { dismissalProps, runAfterDismissal } = useModalDismissal();

  function runAction(action: MenuAction) {
    onClose();
    action.onSelect();
  }

  return (
    <Sheet title={title} onClose={onClose} {...dismissalProps}>
      {actions.map((action, index) => (
        <Touchable
          key={index}
          label={action.label}
          haptic="light"
          disabled={action.isDisabled}
          style={styles.row}
          onPress={() => runAfterDismissal(() => runAction(action))}
        >
          <Icon name={action.icon} tone={action.isDestructive ? 'danger' : 'secondary'} />
          <AppText tone={action.isDestructive ? 'danger' : 'main'} style={layout.fill}>
            {action.label}
          </AppText>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.xs,
  },
});
