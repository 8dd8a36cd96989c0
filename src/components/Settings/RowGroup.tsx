import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { SectionHeading } from '../SectionHeading';
import { useStyles } from './Settings.styles';

/** Rows in one card, under a small capital heading. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeading>{title}</SectionHeading>}
      <Card flush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.rule} />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}
