import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that draws a divider between its direct children. */
export function ListGroup({ children, style }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
});
