import ChevronIcon from '@mui/icons-material/ChevronRightRounded';
import { Box, Card, CardActionArea, Skeleton, Stack, Typography, styled } from '@mui/material';
import { Link } from 'react-router';
import { IconTile } from './IconTile.jsx';

export const CardGrid = styled('div')({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(280px, 1fr))',
  gap: 16,
  '&:empty': { display: 'none' },
});

/** The number of items on a list's first page, marked if more follow. */
export const formatItemCount = ({ items, nextCursor }) => `${items.length}${nextCursor ? '+' : ''}`;

/** One figure, which links to `path` if given. It is loading while `value` is `undefined`. */
export function DashboardCard({ title, icon, value, caption, path, tone, error }) {
  const content = (
    <Box sx={{ p: 2.5, height: '100%' }}>
      <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', mb: 1.5 }}>
        <IconTile icon={icon} tone={tone} />
        <Typography variant="h3" component="h2" sx={{ flex: 1 }}>
          {title}
        </Typography>
        {path && <ChevronIcon color="action" />}
      </Stack>
      <Typography variant="h4" component="div">
        {value ?? (error ? '–' : <Skeleton width={64} />)}
      </Typography>
      <Typography variant="body2" component="div" color="textSecondary">
        {error ? 'Most nem frissíthető.' : caption}
      </Typography>
    </Box>
  );
  return (
    <Card>
      {path ? (
        <CardActionArea
          component={Link}
          to={path}
          sx={{ height: '100%', '&.Mui-focusVisible': { outlineOffset: -2 } }}
        >
          {content}
        </CardActionArea>
      ) : (
        content
      )}
    </Card>
  );
}
