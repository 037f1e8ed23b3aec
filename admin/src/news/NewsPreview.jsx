import { instantSchema } from '@kapualj/domain/common-schemas';
import { GRADIENTS } from '@kapualj/domain/design-tokens';
import { formatDateTime } from '@kapualj/domain/format';
import { Box, Stack, Typography } from '@mui/material';
import { RichTextField } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { CONTENT_STYLES } from '../form/rich-text/content-styles.js';
import { PhoneFrame } from '../ui/PhoneFrame.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { TYPE_CHOICES, getChipProps } from './news-choices.js';
import { useDistrictTopics } from './useDistrictTopics.js';

const coverStyle = {
  display: 'block',
  width: '100%',
  aspectRatio: '16 / 9',
  objectFit: 'cover',
  background: `linear-gradient(135deg, ${GRADIENTS.blue})`,
};

export function NewsPreview() {
  const values = useWatch();
  const { title, type, imageUrl, imageAlt, publishedAt } = values;
  const topics = useDistrictTopics().filter(({ id }) => values.topics?.includes(id));
  return (
    <PhoneFrame>
      {imageUrl ? (
        <Box component="img" src={imageUrl} alt={imageAlt ?? ''} sx={coverStyle} />
      ) : (
        <Box sx={coverStyle} />
      )}
      <Stack spacing={1} sx={{ p: 2 }}>
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 0.75 }}>
          <StatusChip {...getChipProps(TYPE_CHOICES, type)} />
          {topics.map(({ id, name }) => (
            <StatusChip key={id} label={name} />
          ))}
        </Stack>
        <Typography
          sx={{ fontSize: 26, fontWeight: 700, lineHeight: 1.23, overflowWrap: 'anywhere' }}
        >
          {title || 'A hír címe'}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {instantSchema.safeParse(publishedAt).success
            ? formatDateTime(publishedAt)
            : 'A közzététel időpontja'}
        </Typography>
        <RichTextField
          source="body"
          record={values}
          component="div"
          variant="body1"
          sx={CONTENT_STYLES}
        />
      </Stack>
    </PhoneFrame>
  );
}
