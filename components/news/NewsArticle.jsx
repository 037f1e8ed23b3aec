import { formatDateTime } from '@kapualj/domain/format';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { ChipRow } from '../ui/ChipRow';
import { HtmlBody } from '../ui/HtmlBody';
import { Text } from '../ui/Text';
import { getNewsStyle } from './news-styles';

export function NewsArticle({ item: { type, topicNames, title, publishedAt, roadClosure, body } }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipRow isWrapped>
        {topicNames.map((name, index) => (
          <Badge key={index} label={name} tone={index === 0 ? getNewsStyle(type).tone : 'muted'} />
        ))}
      </ChipRow>
      <Text isHeading aria-level={1} variant="headline">
        {title}
      </Text>
      <Text variant="caption">{formatDateTime(publishedAt)}</Text>
      {roadClosure && (
        <Banner
          icon="time"
          title={t('news.detail.closurePeriod')}
          message={`${formatDateTime(roadClosure.startsAt)} – ${formatDateTime(roadClosure.endsAt)}`}
        />
      )}
      <HtmlBody html={body} />
    </>
  );
}
