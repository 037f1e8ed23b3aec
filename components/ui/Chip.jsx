import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill button, which is a toggle when `isSelected` is a boolean. */
export function Chip({ label, icon, trailingIcon, isSelected, ...props }) {
  const tone = isSelected ? 'white' : 'text';
  const surfaceClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-card';
  return (
    <Touchable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-[15px] py-1.5 ${surfaceClass}`}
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
