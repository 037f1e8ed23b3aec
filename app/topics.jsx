import { MAX_TOPIC_COUNT } from '@kapualj/domain/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { ChoiceRow } from '../components/ui/ChoiceRow';
import { ResourceView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { useSettings } from '../context/SettingsContext';
import { useCachedResource } from '../hooks/useCachedResource';
import { TOPICS } from '../services/api-resources';
import { navigateBack } from '../utils/navigation';

function TopicChoices({ topics }) {
  const { settings, updateSettings } = useSettings();
  // A topic that staff have deleted is dropped at the next change.
  const followedIds = topics.map(({ id }) => id).filter((id) => settings.topics.includes(id));

  return topics.map(({ id, name }) => {
    const isChecked = followedIds.includes(id);
    const toggledIds = isChecked
      ? followedIds.filter((other) => other !== id)
      : [...followedIds, id];
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        label={name}
        isChecked={isChecked}
        isDisabled={toggledIds.length > MAX_TOPIC_COUNT}
        onPress={() => updateSettings({ topics: toggledIds })}
      />
    );
  });
}

export default function TopicsScreen() {
  const { t } = useTranslation();
  const resource = useCachedResource(TOPICS.path, TOPICS);
  return (
    <Screen
      eyebrow={t('news.topics.eyebrow')}
      title={t('news.topics.title')}
      resource={resource}
      footer={<Button label={t('news.topics.done')} onPress={navigateBack} />}
    >
      <Text tone="muted">{t('news.topics.intro')}</Text>
      <ResourceView resource={resource} skeleton={<Skeleton count={6} height={52} />}>
        {({ items }) => <TopicChoices topics={items} />}
      </ResourceView>
    </Screen>
  );
}
