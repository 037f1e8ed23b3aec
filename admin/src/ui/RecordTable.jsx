import {
  Link,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import { Link as RouterLink, useNavigate } from 'react-router';

const getCellProps = ({ align, isSecondary, shownFrom = isSecondary && 'lg' }) => ({
  align,
  sx: shownFrom ? { display: { xs: 'none', [shownFrom]: 'table-cell' } } : undefined,
});

function RecordRow({ record, columns, path }) {
  const navigate = useNavigate();

  function openRecord({ target, currentTarget }) {
    // React also bubbles clicks from a dialog that a cell has opened.
    if (currentTarget.contains(target) && !target.closest('a, button, input')) navigate(path);
  }

  return (
    <TableRow {...(path && { hover: true, onClick: openRecord, sx: { cursor: 'pointer' } })}>
      {columns.map((column, index) => (
        <TableCell key={column.label} {...getCellProps(column)}>
          {index === 0 && path ? (
            <Link
              component={RouterLink}
              to={path}
              color="inherit"
              underline="none"
              sx={{ display: 'block' }}
            >
              {column.render(record)}
            </Link>
          ) : (
            column.render(record)
          )}
        </TableCell>
      ))}
    </TableRow>
  );
}

/**
 * A column is `{label, render(record), align, isSecondary}`; a narrow screen hides the secondary
 * ones, or those below their `shownFrom` breakpoint. With `getPath(record)`, a row opens that path.
 * `isFlush` aligns the table with a section's title.
 */
export function RecordTable({ columns, records, getPath, isFlush }) {
  return (
    // Without links in it, a table that scrolls sideways could not be reached by keyboard.
    <TableContainer
      tabIndex={getPath ? undefined : 0}
      sx={isFlush ? { mx: -2, width: 'auto' } : undefined}
    >
      <Table>
        <TableHead>
          <TableRow>
            {columns.map((column) => (
              <TableCell key={column.label} {...getCellProps(column)}>
                {column.label}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {records.map((record, index) => (
            <RecordRow
              key={record.id ?? index}
              record={record}
              columns={columns}
              path={getPath?.(record)}
            />
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
