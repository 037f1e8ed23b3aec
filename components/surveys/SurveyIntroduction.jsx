import { Text } from '../ui/Text';

export function SurveyIntroduction({ title, description }) {
  return (
    <>
      <Text isHeading variant="title">
        {title}
      </Text>
      {description ? <Text tone="muted">{description}</Text> : null}
    </>
  );
}
