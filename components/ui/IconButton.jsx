import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A 48 px square button, or 44 px when `isCompact`. `children` can overlay a counter. */
export function IconButton({
  icon,
  label,
  tone = 'accent',
  isCompact,
  className = '',
  children,
  ...props
}) {
  const sizeClass = isCompact ? 'h-11 w-11 bg-background' : 'h-12 w-12 bg-card';
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-2xl border border-border ${sizeClass} ${className}`}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone} />
      {children}
    </Touchable>
  );
}
