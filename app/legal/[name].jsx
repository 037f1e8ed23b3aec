import { LEGAL_PAGE_NAMES, legalPageSchema } from '@kapualj/domain/config';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { HtmlBody } from '../../components/ui/HtmlBody';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { useCachedResource } from '../../hooks/useCachedResource';

export default function LegalPageScreen() {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams();
  const isKnownPage = LEGAL_PAGE_NAMES.includes(name);
  const resource = useCachedResource(isKnownPage ? `/legal-pages/${name}` : null, {
    schema: legalPageSchema,
  });
  if (!isKnownPage) return <Redirect href="/about" />;

  return (
    <Screen
      eyebrow={t('more.legal.eyebrow')}
      title={t(`more.legal.pages.${name}`)}
      resource={resource}
    >
      <ResourceView resource={resource}>
        {({ body }) =>
          body ? (
            <HtmlBody html={body} />
          ) : (
            <EmptyState
              icon="document-text"
              title={t('more.legal.emptyTitle')}
              message={t('more.legal.emptyMessage')}
              action={{
                label: t('more.legal.showContacts'),
                onPress: () => router.dismissTo('/about'),
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
