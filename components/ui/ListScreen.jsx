import { LegendList } from '@legendapp/list/react-native';
import { useRef } from 'react';
import { View } from 'react-native';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { SCREEN_GAP } from './layout';
import { ResourceView } from './ResourceView';
import { ScreenFrame } from './ScreenFrame';
import { Skeleton } from './Skeleton';

const getItemId = (item) => item.id;

/**
 * A Screen around a virtualised list of `items`, which default to those of a paged `resource`.
 * `children` come before the rows. The resource's loading, error and offline states, paging and
 * pull to refresh are handled here; `empty` shows when it has loaded and there is no item.
 */
export function ListScreen({
  resource,
  feature,
  items = resource?.items ?? resource?.data?.items ?? [],
  renderItem,
  estimatedItemSize = 112,
  empty,
  listFooter,
  children,
  ...frameProps
}) {
  const listRef = useRef(null);
  useScrollToTopOnTabPress((options) => listRef.current?.scrollToOffset({ offset: 0, ...options }));
  const isEmpty = items.length === 0 && (!resource || Boolean(resource.data));

  const renderBody = ({ header, scrollProps }) => (
    <LegendList
      {...scrollProps}
      ref={listRef}
      style={{ flex: 1 }}
      data={items}
      extraData={renderItem}
      keyExtractor={getItemId}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      estimatedItemSize={estimatedItemSize + SCREEN_GAP}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: SCREEN_GAP }}>{renderItem(item, index)}</View>
      )}
      onEndReached={() => resource?.hasMore && resource.loadMore()}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <View style={{ gap: SCREEN_GAP, paddingBottom: SCREEN_GAP }}>
          {header}
          {children}
          {resource && (
            <ResourceView
              resource={resource}
              feature={feature}
              skeleton={<Skeleton height={estimatedItemSize} />}
            />
          )}
          {isEmpty && empty}
        </View>
      }
      ListFooterComponent={
        <View>
          {resource?.isLoadingMore ? <Skeleton count={1} height={estimatedItemSize} /> : listFooter}
        </View>
      }
    />
  );

  return <ScreenFrame resource={resource} renderBody={renderBody} {...frameProps} />;
}
