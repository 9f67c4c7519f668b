import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. In a virtualised list, use `ListCardItem`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
