import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';

/** Buttons side by side, of equal width where their labels allow. They stack if they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row isWrapping>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' } });
