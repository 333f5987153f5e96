import {Children, Fragment} from 'react';

import Card from '../layout/Card';
import Divider from '../layout/Divider';

/** A card with a divider between each two children. */
export default function RowGroup({children}) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
