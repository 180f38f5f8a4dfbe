import { Fragment } from 'react';

/** Jest has no layout. This list calls `renderItem` for all of its last 20 rows on every render. */
export function LegendList({ data, keyExtractor, renderItem, ListFooterComponent }) {
  return (
    <>
      {data.slice(-20).map(item => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
      ))}
      {ListFooterComponent}
    </>
  );
}
