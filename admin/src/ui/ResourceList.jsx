import AddIcon from '@mui/icons-material/AddRounded';
import { Button, Card } from '@mui/material';
import {
  InfiniteListBase,
  useInfinitePaginationContext,
  useListContext,
  useResourceContext,
} from 'react-admin';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState.jsx';
import { ListFilters } from './ListFilters.jsx';
import { Page } from './Page.jsx';
import { ErrorState, LoadingState } from './QueryState.jsx';
import { RecordTable } from './RecordTable.jsx';
import { useRememberedFilters } from './list-path.js';

const PAGE_SIZE = 25;

function ListError() {
  const { error, refetch } = useListContext();
  return error && <ErrorState error={error} onRetry={refetch} />;
}

/** The enclosing list's records. A `getPath` of `null` makes rows that open nothing. */
export function ListTable({ columns, emptyText = 'Itt még nincs tétel.', getPath }) {
  const { data, error, filterValues, resource } = useListContext();
  const { hasNextPage, fetchNextPage, isFetchingNextPage } = useInfinitePaginationContext();
  if (!data) return !error && <LoadingState />;
  return (
    <>
      <Card>
        {data.length === 0 ? (
          <EmptyState
            text={
              filterValues.q ? 'Nincs találat. Próbáljon más keresőszót vagy szűrőt.' : emptyText
            }
          />
        ) : (
          <RecordTable
            columns={columns}
            records={data}
            getPath={getPath === undefined ? ({ id }) => `/${resource}/${id}` : getPath}
          />
        )}
      </Card>
      {hasNextPage && (
        <Button
          variant="outlined"
          loading={isFetchingNextPage}
          onClick={() => fetchNextPage()}
          sx={{ alignSelf: 'center' }}
        >
          Továbbiak betöltése
        </Button>
      )}
    </>
  );
}

/**
 * The list page of the enclosing resource. `searchLabel` adds the `q` filter, `tabs` is
 * `{source, choices}` and `filters` holds react-admin inputs. `children` replace the table.
 */
export function ResourceList(props) {
  const { eyebrow, title, backPath, actions, createLabel, searchLabel, tabs, filters } = props;
  const resource = useResourceContext(props);
  useRememberedFilters();
  const pageActions = (
    <>
      {actions}
      {createLabel && (
        <Button
          variant="contained"
          startIcon={<AddIcon />}
          component={Link}
          to={`/${resource}/create`}
        >
          {createLabel}
        </Button>
      )}
    </>
  );
  return (
    <InfiniteListBase
      resource={resource}
      perPage={PAGE_SIZE}
      filterDefaultValues={props.filterDefaultValues}
      // The page shows a failure in place, so react-admin's toast is switched off.
      queryOptions={{ onError() {}, refetchInterval: props.refetchInterval }}
      storeKey={false}
    >
      <Page eyebrow={eyebrow} title={title} backPath={backPath} actions={pageActions}>
        {(searchLabel || tabs || filters) && (
          <ListFilters searchLabel={searchLabel} tabs={tabs} filters={filters} />
        )}
        <ListError />
        {props.children || (
          <ListTable columns={props.columns} emptyText={props.emptyText} getPath={props.getPath} />
        )}
      </Page>
    </InfiniteListBase>
  );
}
