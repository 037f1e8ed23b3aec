import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', tone: 'white' },
  secondary: { surfaceClass: 'border border-border bg-card', tone: 'accent' },
  danger: { surfaceClass: 'bg-danger-tint', tone: 'danger' },
  ghost: { surfaceClass: '', tone: 'accent' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading = false,
  isDisabled,
  className = '',
  ...props
}) {
  const { surfaceClass, tone } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 rounded-2xl px-4' : 'min-h-[54px] rounded-[18px] px-5';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 ${sizeClass} ${surfaceClass} ${className}`}
      {...props}
    >
      {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="button" tone={tone} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
