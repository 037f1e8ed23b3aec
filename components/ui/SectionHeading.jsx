import { Text } from './Text';

/** The eyebrow above a group of rows. */
export function SectionHeading({ children }) {
  return (
    <Text isHeading variant="eyebrow" tone="muted" className="ml-1 mt-1.5">
      {children}
    </Text>
  );
}
