import { Avatar, Box, Stack, Typography } from '@mui/material';

/** A table's first cell. With `imageUrl` of `null`, the title's initial takes the image's space. */
export function RecordSummary({ title, caption, imageUrl }) {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      {imageUrl !== undefined && (
        <Avatar
          aria-hidden
          alt=""
          src={imageUrl ?? undefined}
          sx={{
            display: { xs: 'none', sm: 'flex' },
            width: 48,
            height: 48,
            borderRadius: '14px',
            bgcolor: 'primary.tint',
            color: 'primary.main',
          }}
        >
          {Array.from(title)[0]}
        </Avatar>
      )}
      <Box sx={{ minWidth: 120, overflowWrap: 'anywhere' }}>
        <Box sx={{ fontWeight: 700 }}>{title}</Box>
        <Typography variant="caption" component="div" color="textSecondary">
          {caption}
        </Typography>
      </Box>
    </Stack>
  );
}
