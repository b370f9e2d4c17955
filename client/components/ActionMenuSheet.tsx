import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Sheet } from '@/components/Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly MenuAction[];
}

/** Calls `onClose` before the selected action's `onPress`. */
export function ActionMenuSheet({ visible, onClose, title, actions }: ActionMenuSheetProps) {
  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <ListGroup>
        {actions.map(({ label, description, onPress, ...itemProps }) => (
          <ListItem
            key={label}
            title={label}
            subtitle={description}
            chevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...itemProps}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
