import { Icon } from './Icon';
import { TintedView } from './TintedView';

export function IconTile({ icon, tone = 'accent', size = 40 }) {
  return (
    <TintedView
      tone={tone}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </TintedView>
  );
}
