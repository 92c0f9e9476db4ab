import type { ReactElement, ReactNode } from 'react';
import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { GUTTER, SPACING } from '@/theme/metrics';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, with a divider between each two. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {title && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingVertical: SPACING / 2, gap: 0 },
  divider: { marginHorizontal: GUTTER },
});
