import { Box, Typography } from '@mui/material';

// Each word is slanted separately, so that the lines of a wrapped title stay aligned.
const wordStyle = { display: 'inline-block', transform: 'skewX(-10deg)' };

/** A page's heading: upper case and slanted, with the last of several words in the accent. */
export function TwoToneTitle({ title }) {
  const words = title.split(' ');
  return (
    <Typography
      variant="h1"
      sx={{
        textTransform: 'uppercase',
        overflowWrap: 'anywhere',
        fontSize: { xs: '1.5rem', sm: '1.875rem' },
      }}
    >
      <title>{`${title} – Kapualj`}</title>
      {words.flatMap((word, index) => [
        index > 0 && ' ',
        <Box
          key={index}
          component="span"
          sx={[wordStyle, index > 0 && index === words.length - 1 && { color: 'primary.main' }]}
        >
          {word}
        </Box>,
      ])}
    </Typography>
  );
}
