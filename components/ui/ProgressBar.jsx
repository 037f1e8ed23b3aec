import { View } from 'react-native';

/** A bar filled to `value` of `max`, named `label` for screen readers. */
export function ProgressBar({ label, value, max = 1, isThick, ...props }) {
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full bg-border ${isThick ? 'h-2.5' : 'h-1.5'}`}
      {...props}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
