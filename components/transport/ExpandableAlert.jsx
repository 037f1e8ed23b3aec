import { useState } from 'react';
import { Banner } from '../ui/Banner';

export function ExpandableAlert({ alert: { title, description } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Banner
      {...(isExpanded ? { title, message: description } : { message: title })}
      actionIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
}
