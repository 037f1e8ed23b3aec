import { Text } from '../ui/Text';

export function SurveyIntroduction({ survey }) {
  return (
    <>
      <Text isHeading variant="title">
        {survey.title}
      </Text>
      {survey.description !== '' && <Text tone="muted">{survey.description}</Text>}
    </>
  );
}
