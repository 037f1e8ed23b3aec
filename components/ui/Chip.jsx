import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill button, which is a toggle when `isSelected` is a boolean. `isFlexible` fills the row. */
export function Chip({ label, icon, trailingIcon, isSelected, isFlexible, ...props }) {
  const tone = isSelected ? 'white' : 'text';
  const surfaceClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-card';
  const labelClass = isFlexible ? 'grow px-2' : 'px-[15px]';
  return (
    <Touchable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border py-1.5 ${label ? labelClass : ''} ${surfaceClass}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      {label && (
        <Text variant="caption" weight="bold" tone={tone}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </Touchable>
  );
}
